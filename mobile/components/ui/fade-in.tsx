import type { ReactElement, ReactNode } from 'react';
import Animated, { FadeIn as fade } from 'react-native-reanimated';

/** Reanimated leaves the fade out under reduced motion. */
export function FadeIn({ children }: { children: ReactNode }): ReactElement {
  return <Animated.View entering={fade.duration(250)}>{children}</Animated.View>;
}
