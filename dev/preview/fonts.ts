import { fontFamilies } from '../../src/styles/tokens';

const FONT_URLS = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

export async function loadFonts(glyphScale: number): Promise<void> {
  const fontFaces = Object.values(fontFamilies).map(family => {
    const descriptors = {
      display: 'block' as const,
      sizeAdjust: `${glyphScale * 100}%`,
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
