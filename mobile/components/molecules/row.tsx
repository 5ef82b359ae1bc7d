import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface RowProps {
  title: string;
  detail?: string;
  /** With it, the whole row is a button. */
  onPress?: () => void;
  danger?: boolean;
  /** A control at the right. */
  children?: ReactNode;
}

const FRAME = 'flex-row items-center gap-3 border-b border-border px-5 py-4';

export function Row({ title, detail, onPress, danger, children }: RowProps): ReactElement {
  const words = (
    <View className="flex-1">
      <Text className={danger ? 'text-danger' : undefined}>{title}</Text>
      {detail && <Text look="note">{detail}</Text>}
    </View>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} className={`${FRAME} active:bg-muted`}>
      {words}
      {!danger && <Icon glyph={ChevronRight} size={18} />}
    </Pressable>
  ) : (
    <View className={FRAME}>
      {words}
      {children}
    </View>
  );
}
