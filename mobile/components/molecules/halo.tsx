import { useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { usePalette } from '@/lib/palette';

/** A soft round light behind an emblem. It takes only the emblem's room. */
export function Halo({ children }: { children: ReactNode }): ReactElement {
  const color = usePalette()('primary');
  const id = useId();
  return (
    <View className="items-center justify-center self-center">
      <View aria-hidden className="pointer-events-none absolute">
        <Svg width={168} height={168} viewBox="0 0 2 2">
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
      {children}
    </View>
  );
}
