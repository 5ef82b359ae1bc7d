import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { classes } from '@/lib/classes';
import type { Token } from '@/lib/tokens';
import { Icon } from './icon';
import { Text } from './text';

type Look = 'filled' | 'outline' | 'quiet' | 'danger';

const frames = cva(
  'min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-button px-4 py-2',
  {
    variants: {
      look: {
        filled: 'min-h-12 bg-primary active:bg-primary-pressed',
        outline: 'min-h-12 border border-border bg-card active:bg-muted',
        quiet: 'px-3 active:bg-muted',
        danger: 'min-h-12 border border-danger active:bg-muted',
      },
    },
  },
);

const INKS: Record<Look, { tone: Token; className: string }> = {
  filled: { tone: 'on-primary', className: 'font-semibold text-on-primary' },
  outline: { tone: 'foreground', className: 'font-medium' },
  quiet: { tone: 'link', className: 'text-sm font-medium text-link' },
  danger: { tone: 'danger', className: 'font-semibold text-danger' },
};

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  look?: Look;
  glyph?: LucideIcon;
}

export function Button({
  label,
  look = 'filled',
  glyph,
  className,
  ...props
}: ButtonProps): ReactElement {
  const ink = INKS[look];
  const { disabled } = props;
  return (
    <Pressable
      role="button"
      className={classes(frames({ look }), disabled && look !== 'quiet' && 'bg-muted', className)}
      {...props}
    >
      {glyph && <Icon glyph={glyph} tone={disabled ? 'soft' : ink.tone} size={18} />}
      <Text className={classes('shrink text-center', ink.className, disabled && 'text-soft')}>
        {label}
      </Text>
    </Pressable>
  );
}
