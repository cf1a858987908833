export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  gutter: 20,
} as const;

export const radii = {
  control: 12,
  card: 16,
  sheet: 24,
  header: 30,
  round: 999,
} as const;

export const sizes = {
  button: 52,
  listRow: 62,
  settingsRow: 52,
  touchTarget: 44,
  tabBar: 56,
} as const;

export const durationsMs = { short: 160, medium: 260 } as const;

/** Each weight is its own family, because Android does not select a bundled font by `fontWeight`. */
export const fontFamilies = {
  regular: 'Commissioner-Regular',
  medium: 'Commissioner-Medium',
  semiBold: 'Commissioner-SemiBold',
  bold: 'Commissioner-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** Commissioner's own line height, as a multiple of the font size. */
export const FONT_LINE_HEIGHT_RATIO = 1.223;

export const MAX_FONT_SCALE = 1.6;

export const typography = {
  display: {
    fontSize: 40,
    lineHeight: 46,
    fontFamily: fontFamilies.bold,
    letterSpacing: -0.8,
  },
  title: {
    fontSize: 28,
    lineHeight: 34,
    fontFamily: fontFamilies.bold,
    letterSpacing: -0.4,
  },
  section: {
    fontSize: 20,
    lineHeight: 26,
    fontFamily: fontFamilies.bold,
    letterSpacing: -0.2,
  },
  emphasis: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semiBold },
  body: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  label: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.medium },
} as const;

export type TextVariant = keyof typeof typography;
