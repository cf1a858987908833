import { Dimensions } from 'react-native';
import { MAX_FONT_SCALE, typography } from '../../src/styles/tokens';
import { loadFonts } from './fonts';

/** react-native-web writes `lineHeight` into the `style` attribute, in fixed pixels. */
function scaleLineHeights(textScale: number): void {
  const styleSheet = new CSSStyleSheet();
  for (const { lineHeight } of Object.values(typography)) {
    styleSheet.insertRule(
      `.phone [style*="line-height: ${lineHeight}px"] { line-height: ${lineHeight * textScale}px !important }`,
    );
  }
  document.adoptedStyleSheets.push(styleSheet);
}

/** react-native-web always reports a `fontScale` of 1. */
function reportFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
}

/** Stands in for the phone's text size setting, which scales glyphs and line heights and is reported to the app. */
export function loadScaledFonts(fontScale: number): Promise<void> {
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  reportFontScale(fontScale);
  scaleLineHeights(textScale);
  return loadFonts(textScale);
}
