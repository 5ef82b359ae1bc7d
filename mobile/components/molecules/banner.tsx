import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** A line under the header about the state of things, such as being offline. */
export function Banner({ glyph, text }: { glyph: LucideIcon; text: string }): ReactElement {
  return (
    <View role="status" className="flex-row items-center gap-3 bg-muted px-5 py-3">
      <Icon glyph={glyph} size={16} />
      <Text className="flex-1 text-sm">{text}</Text>
    </View>
  );
}
