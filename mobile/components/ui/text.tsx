import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { classes } from '@/lib/classes';

const looks = cva('text-foreground', {
  variants: {
    look: {
      body: 'text-base',
      reading: 'text-read',
      display: 'text-2xl font-semibold',
      heading: 'text-xl font-semibold',
      title: 'text-lg font-bold',
      label: 'text-sm font-semibold',
      soft: 'text-base text-soft',
      note: 'text-sm text-soft',
      fine: 'text-xs text-soft',
      problem: 'text-sm text-danger',
    },
  },
});

const ROLES = {
  display: 'heading',
  heading: 'heading',
  title: 'heading',
  problem: 'alert',
} as const;

export function Text({
  look,
  className,
  ...props
}: TextProps & VariantProps<typeof looks>): ReactElement {
  const chosen = look ?? 'body';
  const roles: Partial<Record<typeof chosen, TextProps['role']>> = ROLES;
  return (
    <NativeText
      role={roles[chosen]}
      lineBreakStrategyIOS="hangul-word"
      className={classes(looks({ look: chosen }), className)}
      {...props}
    />
  );
}
