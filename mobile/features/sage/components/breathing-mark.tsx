import type { GuideId } from '@daily-wisdom/core/guides';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Emblem } from '@/components/molecules/emblem';

/** The wait, as one slow breath after another. Under reduced motion it rests. */
export function BreathingMark({ guideId }: { guideId: GuideId }): ReactElement {
  const scale = useSharedValue(0.75);
  useEffect(() => {
    const breath = withTiming(1, { duration: 4000, easing: Easing.inOut(Easing.sin) });
    scale.set(withRepeat(breath, -1, true));
  }, [scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View className="h-32 w-32 items-center justify-center">
      <Animated.View style={[{ position: 'absolute' }, style]}>
        <View className="h-32 w-32 rounded-full bg-primary/20" />
      </Animated.View>
      <Emblem guideId={guideId} />
    </View>
  );
}
