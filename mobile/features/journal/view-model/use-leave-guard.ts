import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { goBack } from '@/shared/navigation/navigator';

interface LeaveGuard {
  asking: boolean;
  stay(): void;
  /** Goes where the person was heading, or else back, with no question. */
  leave(): void;
}

/** Holds the screen while it has unsaved work, however it is left: button, hardware key or swipe. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const released = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    if (released.current) return navigation.dispatch(data.action);
    // The question comes up from the bottom, where the keyboard would cover it.
    Keyboard.dismiss();
    setHeld(data.action);
  });
  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave: () => {
      released.current = true;
      setHeld(null);
      if (held) navigation.dispatch(held);
      else goBack();
    },
  };
}
