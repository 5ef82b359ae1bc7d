import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

interface BlankProps {
  title: string;
  body?: string;
  action?: { label: string; onPress: () => void };
}

/** Nothing to show: a title, one muted line, and what to do next. */
export function Blank({ title, body, action }: BlankProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <Text look="heading" className="text-center web:text-balance">
        {title}
      </Text>
      {body && (
        <Text look="soft" className="text-center web:text-balance">
          {body}
        </Text>
      )}
      {action && <Button {...action} className="mt-4 px-6" />}
    </View>
  );
}
