import { textLength } from '@daily-wisdom/core/text-length';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { classes } from '@/lib/classes';
import { usePalette } from '@/lib/palette';
import { Text } from '../ui/text';

interface ComposerProps extends TextInputProps {
  label: string;
  value: string;
  /** Shown in the counter. It is never enforced on the field, which would break composition. */
  max: number;
  problem?: string | null;
  /** The button at the right of the counter. */
  children?: ReactNode;
}

/** A bordered card with a growing field, its counter at the left and its button at the right. */
export function Composer(props: ComposerProps): ReactElement {
  const { label, max, problem, className, children, ...input } = props;
  const { t } = useTranslation();
  const color = usePalette();
  const [focused, setFocused] = useState(false);
  const length = textLength(input.value);
  return (
    <View className="gap-2">
      <View
        className={classes(
          'rounded-composer border bg-card',
          focused ? 'border-link' : 'border-field',
          (problem || length > max) && 'border-danger',
        )}
      >
        <TextInput
          multiline
          aria-label={label}
          textAlignVertical="top"
          placeholderTextColor={color('soft')}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className={classes(
            'max-h-[320px] px-4 pt-4 text-read text-foreground web:outline-none web:[field-sizing:content]',
            className,
          )}
          {...input}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-2 p-3 pl-4">
          <Text
            look="fine"
            className={length > max ? 'font-semibold text-danger' : undefined}
            accessibilityHint={t('common.counter', { length, max })}
          >
            {length}/{max}
          </Text>
          {children}
        </View>
      </View>
      {problem ? <Text look="problem">{problem}</Text> : null}
    </View>
  );
}
