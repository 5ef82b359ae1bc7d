import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CARD } from '../model/sheet';
import { Card, type CardFace } from './card';

/** The card, as large as the room that the controls leave. */
export function CardPreview(face: CardFace): ReactElement {
  const [scale, setScale] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={face.layout.description}
      className="grow items-center justify-center"
      style={{ minHeight: 240 }}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / CARD.width, layout.height / CARD.height))
      }
    >
      {scale > 0 && (
        <View
          testID="card-preview"
          className="absolute overflow-hidden rounded-sm"
          style={{
            boxShadow: '0 0 0 1px rgba(128, 128, 150, 0.2), 0 6px 18px rgba(20, 20, 50, 0.12)',
          }}
        >
          <Card {...face} scale={scale} />
        </View>
      )}
    </View>
  );
}
