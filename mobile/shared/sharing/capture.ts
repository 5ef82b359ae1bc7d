import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A view as a base64 PNG of so many pixels. */
export function capturePng(view: View, width: number, height: number): Promise<string> {
  // iOS reads the size as points and multiplies it by the density. Elsewhere it is pixels.
  const density = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    result: 'base64',
    width: width / density,
    height: height / density,
  });
}
