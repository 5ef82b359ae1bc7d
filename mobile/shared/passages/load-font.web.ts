/** Expo's loader restyles the page and polls it, and in Safari does not wait for the font at all. */
export function loadFont(family: string, url: string): Promise<unknown> {
  const held = [...document.fonts].find(
    (face) => face.family === family && face.status !== 'error',
  );
  const face = held ?? new FontFace(family, `url("${url}")`);
  document.fonts.add(face);
  return face.load();
}
