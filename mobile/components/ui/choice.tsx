import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { classes } from '@/lib/classes';
import { Text } from './text';

interface ChoiceProps {
  chosen: boolean;
  onChoose: () => void;
  /** For a choice whose content does not name it. */
  label?: string;
  className?: string;
  children: ReactNode;
}

/** One option of a radio group, drawn as a card. */
export function Choice({
  chosen,
  onChoose,
  label,
  className,
  children,
}: ChoiceProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      onPress={onChoose}
      className={classes(
        'min-h-11 justify-center rounded-card border px-3 py-2',
        chosen ? 'border-link bg-accent' : 'border-border bg-card active:bg-muted',
        className,
      )}
    >
      {children}
    </Pressable>
  );
}

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value;
  onChange: (option: Value) => void;
}

/** A few short options side by side, wrapping where they do not fit. */
export function ChoiceRow<Value extends string | number>(
  props: ChoiceRowProps<Value>,
): ReactElement {
  const { label, options, nameOf, value, onChange } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap justify-between gap-y-2"
    >
      {options.map((option) => (
        <Choice
          key={option}
          chosen={option === value}
          onChoose={() => onChange(option)}
          className="min-w-[32%] max-w-full rounded-button px-2"
        >
          <Text className={classes('text-center text-sm', option === value && 'font-semibold')}>
            {nameOf(option)}
          </Text>
        </Choice>
      ))}
    </View>
  );
}
