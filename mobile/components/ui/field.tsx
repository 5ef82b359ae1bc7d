import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { classes } from '@/lib/classes';
import { usePalette } from '@/lib/palette';
import { Text } from './text';

interface FieldProps extends TextInputProps {
  label: string;
  problem?: string | null;
}

/** A labelled line of input, with its error beside it. */
export function Field({ label, problem, className, ...props }: FieldProps): ReactElement {
  const color = usePalette();
  return (
    <View className="gap-1.5">
      <Text look="label">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={color('soft')}
        className={classes(
          'min-h-12 rounded-button border bg-card px-3 py-2 text-[1rem] text-foreground',
          problem ? 'border-danger' : 'border-field',
          className,
        )}
        {...props}
      />
      {problem ? <Text look="problem">{problem}</Text> : null}
    </View>
  );
}
