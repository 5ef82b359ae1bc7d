import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/lib/classes';
import { TABS, type Tab } from '@/shared/navigation/routes';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const GLYPHS: Record<Tab, LucideIcon> = {
  Today: Sunrise,
  Journal: BookOpen,
  Plaza: HeartHandshake,
  Profile: CircleUserRound,
};

interface TabBarProps {
  current: Tab | undefined;
  onSelect: (tab: Tab) => void;
}

export function TabBar({ current, onSelect }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: bottom }}
    >
      {TABS.map((tab) => (
        <Pressable
          key={tab}
          role="tab"
          aria-selected={tab === current}
          onPress={() => onSelect(tab)}
          className="flex-1 items-center gap-0.5 py-2 active:bg-muted"
        >
          <View className={classes('rounded-full px-4 py-1', tab === current && 'bg-accent')}>
            <Icon glyph={GLYPHS[tab]} tone={tab === current ? 'link' : 'soft'} />
          </View>
          {/* Like the system's own tab bars, the labels grow only as far as four will fit. */}
          <Text
            look="fine"
            maxFontSizeMultiplier={1.25}
            className={classes(
              'text-center web:text-[min(0.75rem,15px)] web:leading-normal',
              tab === current && 'font-semibold text-foreground',
            )}
          >
            {t(`tabs.${tab}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
