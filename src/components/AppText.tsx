import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorToken } from '../styles/theme';
import {
  FONT_LINE_HEIGHT_RATIO,
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  type FontWeight,
  type TextVariant,
} from '../styles/tokens';
import { useTheme } from '../styles/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Keeps the text on one line, and shrinks it instead of cutting it off. */
  shrinkToFit?: boolean;
}

const SHRINK_PROPS = {
  adjustsFontSizeToFit: true,
  numberOfLines: 1,
  testID: 'shrink-to-fit',
};

/** iOS over-shrinks text that has a fixed `lineHeight`, so margins give the line its height instead. */
function getShrinkStyle(variant: TextVariant): TextStyle {
  const { lineHeight, ...font } = typography[variant];
  return {
    ...font,
    // Android's padding would make the line taller than FONT_LINE_HEIGHT_RATIO.
    includeFontPadding: false,
    flexShrink: 1,
    maxWidth: '100%',
    marginVertical: (lineHeight - font.fontSize * FONT_LINE_HEIGHT_RATIO) / 2,
  };
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  shrinkToFit = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(shrinkToFit && SHRINK_PROPS)}
      {...textProps}
      style={[
        shrinkToFit ? getShrinkStyle(variant) : typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
