import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface QuietActionProps {
  glyph: LucideIcon;
  label: string;
  lit?: boolean;
  onPress: () => void;
}

export function QuietAction({ glyph, label, lit, onPress }: QuietActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-w-[88px] items-center gap-1 rounded-button p-2 active:bg-muted"
    >
      <Icon glyph={glyph} size={22} tone={lit ? 'link' : 'soft'} filled={lit} />
      <Text look="note" className={lit ? 'text-link' : undefined}>
        {label}
      </Text>
    </Pressable>
  );
}
