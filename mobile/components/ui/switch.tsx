import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { classes } from '@/lib/classes';

interface SwitchProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Switch({ label, on, onChange }: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      className="h-11 w-14 items-center justify-center rounded-button active:bg-muted"
    >
      <View
        className={classes(
          'h-7 w-12 justify-center rounded-full border px-1',
          on ? 'items-end border-link bg-link' : 'items-start border-field bg-muted',
        )}
      >
        <View className={classes('h-5 w-5 rounded-full', on ? 'bg-card' : 'bg-field')} />
      </View>
    </Pressable>
  );
}
