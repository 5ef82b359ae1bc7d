import type { GuideId } from '@daily-wisdom/core/guides';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { usePalette } from '@/lib/palette';

/** A lotus, water, bamboo, a column, a peacock feather and an oil lamp, on a 48-point grid. */
const LINES: Record<GuideId, string> = {
  buddha:
    'M24 9c-5 5-7 10-7 15s3 10 7 12c4-2 7-7 7-12s-2-10-7-15zM17.6 20c-2.5-2-5.4-3.3-8.6-4-1 11 5 20 15 20s16-9 15-20c-3.2.7-6.1 2-8.6 4M11 27.5c-2.3-.3-4.6-.1-7 .5 4 7 11 9.5 20 8 9 1.5 16-1 20-8-2.4-.6-4.7-.8-7-.5M17 41h14',
  laozi:
    'M24 6c-4 5.5-6.5 9-6.5 12.5a6.5 6.5 0 0 0 13 0C30.5 15 28 11.5 24 6zM6 33c3-3 6-3 9 0s6 3 9 0 6-3 9 0 6 3 9 0M12 41c2-2 4-2 6 0s4 2 6 0 4-2 6 0 4 2 6 0',
  confucius:
    'M18 6c.8 3.5.8 7 0 10.5h7c-.8-3.5-.8-7 0-10.5M18 19.5c.8 3.3.8 6.7 0 10h7c-.8-3.3-.8-6.7 0-10zM18 43c.8-3.5.8-7 0-10.5h7c-.8 3.5-.8 7 0 10.5M28 18c2-6 7-9 14-9-2 6-7 9-14 9zM28 21c5-1 9 1 12 5-5 1-9-1-12-5zM15 30c-5 0-9-3-10-8 5 0 9 3 10 8z',
  'marcus-aurelius':
    'M12 9h24a4 4 0 1 1-4 4M12 9a4 4 0 1 0 4 4h16M17 19v17M21.7 17v19M26.3 17v19M31 19v17M14 39h20M11 43h26',
  krishna:
    'M24 4c-7 4.5-11 10-11 16 0 7 5 12 11 15 6-3 11-8 11-15 0-6-4-11.5-11-16zM24 11c-3.5 2.5-5.5 5.5-5.5 8.5a5.5 5.5 0 0 0 11 0c0-3-2-6-5.5-8.5zM24 18a2 2 0 1 0 0 4 2 2 0 0 0 0-4zM24 25v20M24 41c-3-1-6-3-8-5.5M24 41c3-1 6-3 8-5.5',
  jesus:
    'M11 7c-2.5 3.5-4 6-4 8.5a4 4 0 0 0 8 0C15 13 13.5 10.5 11 7zM6 24h8c3 2 6 2 8 0h8c4 0 7 1.5 7 4.5 0 5-6 8.5-13 8.5S11 32 6 24zM36 26c3-4 8-2 7 2-.7 2.6-3.5 4-7.3 4.2M22 20.5h8M18 41h12',
};

interface EmblemProps {
  guideId: GuideId;
  size?: number;
  /** By default the theme's lavender. */
  color?: string;
}

export function Emblem({ guideId, size = 48, color }: EmblemProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48" fill="none">
        <Path
          d={LINES[guideId]}
          stroke={color ?? palette('link')}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
