import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import type { CardBackground } from '@/database/card/types';
import { backgroundOf } from '../model/backgrounds';
import { BLEED } from '../model/engraving';
import { CARD } from '../model/sheet';

const WIDTH = CARD.width + 2 * BLEED;
const HEIGHT = CARD.height + 2 * BLEED;

interface CardGroundProps {
  background: CardBackground;
  /** Points to a pixel of the card. */
  scale: number;
}

/** A background, running a little past its parent on every side. */
export const CardGround = memo(function CardGround(props: CardGroundProps): ReactElement {
  const { wash, plates } = backgroundOf(props.background);
  const box = { width: WIDTH * props.scale, height: HEIGHT * props.scale };
  const edge = -BLEED * props.scale;
  return (
    <LinearGradient {...wash} style={{ position: 'absolute', left: edge, top: edge, ...box }}>
      <Svg {...box} viewBox={`${-BLEED} ${-BLEED} ${WIDTH} ${HEIGHT}`}>
        {plates.map(({ path, color, stroke }, index) => (
          <Path
            key={index}
            d={path}
            fill={stroke ? 'none' : color}
            stroke={stroke ? color : 'none'}
            strokeWidth={stroke}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </LinearGradient>
  );
});
