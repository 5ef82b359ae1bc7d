import type { GuideId } from '@daily-wisdom/core/guides';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';
import { Emblem } from '@/components/molecules/emblem';
import { usePalette } from '@/lib/palette';

/** The guide's emblem in a soft round light. */
export function HaloedEmblem({ guideId }: { guideId: GuideId }): ReactElement {
  const color = usePalette()('primary');
  const id = useId();
  return (
    <View className="mt-6 items-center justify-center self-center">
      <View aria-hidden className="pointer-events-none absolute">
        <Svg width={140} height={140} viewBox="0 0 2 2">
          <Defs>
            <RadialGradient id={id}>
              <Stop offset={0} stopColor={color} stopOpacity={0.26} />
              <Stop offset={0.5} stopColor={color} stopOpacity={0.1} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={1} cy={1} r={1} fill={`url(#${id})`} />
        </Svg>
      </View>
      <Emblem guideId={guideId} />
    </View>
  );
}
