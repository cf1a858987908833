import { fontFamilies } from '../../src/styles/tokens';

const FONT_URLS = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** `fontScale` enlarges the glyphs, as the phone's text size setting does. */
export async function loadFonts(fontScale: number): Promise<void> {
  const fontFaces = Object.values(fontFamilies).map(family => {
    const descriptors = {
      display: 'block' as const,
      sizeAdjust: `${fontScale * 100}%`,
    };
    return new FontFace(
      family,
      `url(${FONT_URLS[`../../assets/fonts/${family}.ttf`]})`,
      descriptors,
    );
  });
  for (const fontFace of await Promise.all(
    fontFaces.map(face => face.load()),
  )) {
    document.fonts.add(fontFace);
  }
}
