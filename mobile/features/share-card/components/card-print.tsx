import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from './card';

/**
 * The copy that is exported, out of sight. A capture has the screen's own pixels, so this one is
 * laid out with one of them to each pixel of the card, and is sharp at any density.
 */
export function CardPrint(props: Omit<ComponentProps<typeof Card>, 'scale'>): ReactElement {
  const { scale: density } = useWindowDimensions();
  return (
    <View testID="card-print" className="pointer-events-none absolute h-0 w-0 overflow-hidden">
      <Card {...props} scale={1 / density} />
    </View>
  );
}
