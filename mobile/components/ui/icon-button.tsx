import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './icon';

interface IconButtonProps {
  glyph: LucideIcon;
  label: string;
  onPress: () => void;
}

export function IconButton({ glyph, label, onPress }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center rounded-button active:bg-muted"
    >
      <Icon glyph={glyph} tone="foreground" size={22} />
    </Pressable>
  );
}
