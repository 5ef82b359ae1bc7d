import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { fullnessAt } from '../model/rhythm';

interface BreathCircleProps {
  running: boolean;
  fromMs: number;
  totalMs: number;
  size: number;
  children: ReactNode;
}

const EMPTY_SCALE = 0.52;

/** One timed animation carries the whole session on the UI thread. Under reduced motion it is still. */
export function BreathCircle(props: BreathCircleProps): ReactElement {
  const { running, fromMs, totalMs, size, children } = props;
  const still = useReducedMotion();
  const elapsed = useSharedValue(0);

  useEffect(() => {
    elapsed.set(fromMs);
    if (!running || still) return;
    const duration = totalMs - fromMs;
    elapsed.set(
      withTiming(totalMs, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [elapsed, running, still, fromMs, totalMs]);

  const style = useAnimatedStyle(() => {
    const fullness = still ? 1 : fullnessAt(elapsed.get());
    return { transform: [{ scale: EMPTY_SCALE + (1 - EMPTY_SCALE) * fullness }] };
  });

  const box = { width: size, height: size };
  return (
    <View aria-hidden style={box} className="items-center justify-center self-center">
      <View style={box} className="absolute rounded-full border border-primary" />
      <Animated.View testID="breath-circle" style={[{ position: 'absolute' }, style]}>
        <View style={box} className="rounded-full bg-primary/20" />
      </Animated.View>
      {children}
    </View>
  );
}
