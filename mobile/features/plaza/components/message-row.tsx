import type { Message } from '@daily-wisdom/core/contracts/plaza';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { timeAgo } from '@/shared/i18n/dates';

interface MessageRowProps {
  message: Message;
  onWarmth: () => void;
  onReport: () => void;
}

const ACTION =
  'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-button px-2 active:bg-muted';

export function MessageRow({ message, onWarmth, onReport }: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { text, createdAt, warmed, warmthCount } = message;
  return (
    <View role="listitem" className="border-b border-border pb-1 pl-5 pr-2 pt-4">
      <Text className="pr-3">{text}</Text>
      <View className="flex-row items-center">
        <Text look="fine" className="flex-1">
          {timeAgo(createdAt, t)}
        </Text>
        <Pressable
          role="button"
          aria-label={t(warmed ? 'plaza.warmed' : 'plaza.warmth', { total: warmthCount })}
          onPress={onWarmth}
          className={ACTION}
        >
          <Icon glyph={Heart} size={18} tone={warmed ? 'link' : 'soft'} filled={warmed} />
          <Text look="note">{warmthCount}</Text>
        </Pressable>
        <Pressable
          role="button"
          aria-label={t('plaza.report')}
          onPress={onReport}
          className={ACTION}
        >
          <Icon glyph={Flag} size={16} />
        </Pressable>
      </View>
    </View>
  );
}
