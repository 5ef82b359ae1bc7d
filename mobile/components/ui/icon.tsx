import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/lib/palette';
import type { Token } from '@/lib/tokens';

interface IconProps {
  glyph: LucideIcon;
  tone?: Token;
  size?: number;
  filled?: boolean;
}

/** Decoration: the control around it carries the label. */
export function Icon({ glyph: Glyph, tone = 'soft', size = 20, filled }: IconProps): ReactElement {
  const color = usePalette()(tone);
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} strokeWidth={1.75} fill={filled ? color : 'none'} />
    </View>
  );
}
