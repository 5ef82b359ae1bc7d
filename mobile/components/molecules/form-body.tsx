import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room between the caret and the keyboard, for a composer's counter and button. */
const CLEARANCE = 96;

/** A scrolling body that keeps the field being typed in above the keyboard. */
export function FormBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow gap-5 p-5">{children}</View>
    </KeyboardAwareScrollView>
  );
}
