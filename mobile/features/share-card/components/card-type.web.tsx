import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { CARD } from '../model/sheet';
import type { CardTypeProps } from './card-type';

function draw(canvas: HTMLCanvasElement | null, { layout, inks, scale }: CardTypeProps): void {
  const pen = canvas?.getContext('2d');
  if (!canvas || !pen) return;
  canvas.width = Math.round(CARD.width * scale * devicePixelRatio);
  canvas.height = Math.round(CARD.height * scale * devicePixelRatio);
  pen.scale(canvas.width / CARD.width, canvas.height / CARD.height);
  pen.textAlign = 'center';
  pen.textRendering = 'geometricPrecision';
  for (const { text, ink, size, middle, shift, tracking } of layout.lines) {
    pen.font = `${size}px ${layout.fontFamily}, serif`;
    pen.letterSpacing = `${tracking}px`;
    pen.fillStyle = inks[ink];
    const { fontBoundingBoxAscent: above, fontBoundingBoxDescent: below } = pen.measureText(text);
    pen.fillText(text, CARD.width / 2 + shift, middle + (above - below) / 2);
  }
}

/**
 * A browser's capture sets text again word by word, too low and unevenly spaced, but copies a
 * canvas as it is.
 */
export function CardType({ layout, inks, scale }: CardTypeProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    const redraw = (): void => draw(canvas.current, { layout, inks, scale });
    redraw();
    // Unlike text, a canvas does not notice a font that arrives late.
    document.fonts.addEventListener('loadingdone', redraw);
    return () => document.fonts.removeEventListener('loadingdone', redraw);
  }, [layout, inks, scale]);
  return <canvas ref={canvas} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}
