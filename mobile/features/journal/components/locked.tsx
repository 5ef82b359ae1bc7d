import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** Stands where a Premium feature would be, and leads to it. */
export function Locked({ text, onPress }: { text: string; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 rounded-card border border-border bg-card px-4 py-3 active:bg-muted"
    >
      <Icon glyph={Lock} size={18} tone="link" />
      <Text look="note" className="flex-1">
        {text}
      </Text>
      <Icon glyph={ChevronRight} size={18} />
    </Pressable>
  );
}
