import type { CategoryColor } from '../domain/category';

export interface GradientToken {
  /** Clockwise from "towards the top", as in CSS. */
  angleDegrees: number;
  stops: { color: string; offset: number }[];
}

export interface CategoryPalette {
  /** Chart segments and bars. */
  fill: string;
  icon: string;
  /** The badge behind the icon. */
  tint: string;
}

export interface Theme {
  isDark: boolean;
  colors: Record<ColorToken, string>;
  categoryColors: Record<CategoryColor, CategoryPalette>;
  gradients: Record<'header' | 'accent', GradientToken>;
  shadows: Record<'card' | 'raised', string>;
}

/** Colors that are the same in both themes: the mark, the date tile and whatever lies on the accent gradient. */
const brandColors = {
  tile: '#252233',
  onTile: '#A0F5A0',
  lavender: '#C6C2FF',
  lime: '#C7FB33',
  onAccent: '#252233',
  chartArea: '#53EFAE',
  switchTrack: '#0FA36B',
  switchThumb: '#FFFFFF',
};

const lightColors = {
  ...brandColors,
  background: '#F6F7F8',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF1F2',
  /** Fields and panels inside a card or sheet. */
  surfaceInset: '#F6F7F8',
  /** A dark card in either theme. */
  surfaceStrong: '#252233',
  onSurfaceStrong: '#F4F3F8',
  onSurfaceStrongSecondary: '#C9C8D4',
  /** Tooltips: the opposite of the surface. */
  surfaceInverse: '#252233',
  onSurfaceInverse: '#FFFFFF',
  textPrimary: '#252233',
  textSecondary: '#646872',
  border: '#E5E5EA',
  borderStrong: '#C4C7CE',
  /** Translucent, so that it shows on cards and on inset panels alike. */
  divider: '#2522331C',
  primary: '#252233',
  onPrimary: '#FFFFFF',
  positive: '#0B7A50',
  negative: '#C2363C',
  onNegative: '#FFFFFF',
  negativeSurface: '#FDEEEE',
  warning: '#8A5A00',
  warningSurface: '#FDF3DC',
  onHeader: '#252233',
  onHeaderSecondary: '#252233CC',
  /** Buttons and pills on the header gradient. */
  headerControl: '#FFFFFF99',
  headerTrack: '#FFFFFF66',
  chartLine: '#0FA36B',
  scrim: '#14121D73',
};

export type ColorToken = keyof typeof lightColors;

const darkColors: Record<ColorToken, string> = {
  ...brandColors,
  background: '#14121D',
  surface: '#201D2D',
  surfaceMuted: '#2C2940',
  surfaceInset: '#2C2940',
  surfaceStrong: '#2C2940',
  onSurfaceStrong: '#F4F3F8',
  onSurfaceStrongSecondary: '#C9C8D4',
  surfaceInverse: '#F4F3F8',
  onSurfaceInverse: '#252233',
  textPrimary: '#F4F3F8',
  textSecondary: '#A5A3B5',
  border: '#322F45',
  borderStrong: '#55516E',
  divider: '#C6C2FF1C',
  primary: '#A0F5A0',
  onPrimary: '#252233',
  positive: '#53EFAE',
  negative: '#FCA1A2',
  onNegative: '#252233',
  negativeSurface: '#3D2430',
  warning: '#F0BF54',
  warningSurface: '#3A3020',
  onHeader: '#F4F3F8',
  onHeaderSecondary: '#F4F3F8CC',
  headerControl: '#FFFFFF24',
  headerTrack: '#FFFFFF1F',
  chartLine: '#53EFAE',
  scrim: '#08070DA6',
};

/** 14% opacity as a hexadecimal alpha channel. */
const TINT_ALPHA = '24';

function createPalette(fill: string, icon: string): CategoryPalette {
  return { fill, icon, tint: icon + TINT_ALPHA };
}

function createCategoryColors(isDark: boolean): Theme['categoryColors'] {
  return {
    green: createPalette('#2FCB8F', isDark ? '#53EFAE' : '#0E9466'),
    cyan: createPalette('#32C4DE', isDark ? '#72E1F5' : '#128CA3'),
    violet: createPalette('#9D97E9', isDark ? '#B9B4FF' : '#6F66D6'),
    amber: createPalette('#F0BF54', isDark ? '#F0BF54' : '#B57F0C'),
    lime: createPalette('#A5D923', isDark ? '#C7FB33' : '#629000'),
    coral: createPalette('#F58B8D', isDark ? '#FCA1A2' : '#D9585B'),
    blue: createPalette('#6AA8F7', isDark ? '#8DBEFF' : '#2F7DE1'),
    gray: createPalette('#C4C7CE', isDark ? '#A5A3B5' : '#7A7E85'),
  };
}

const GRADIENT_OFFSETS = [0, 0.34, 0.68, 1];

function createGradient(angleDegrees: number, colors: string[]): GradientToken {
  return {
    angleDegrees,
    stops: colors.map((color, index) => ({
      color,
      offset: GRADIENT_OFFSETS[index],
    })),
  };
}

const accentGradient = createGradient(37, [
  '#C6C2FF',
  '#72E1F5',
  '#53EFAE',
  '#B5FA01',
]);

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  categoryColors: createCategoryColors(false),
  gradients: {
    header: createGradient(30, ['#D1CCFF', '#8CE6F3', '#7AF0C4', '#C7FB33']),
    accent: accentGradient,
  },
  shadows: { card: '0 2px 12px #2522330F', raised: '0 1px 4px #25223324' },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  categoryColors: createCategoryColors(true),
  gradients: {
    header: createGradient(30, ['#352F68', '#174A60', '#125444', '#38560F']),
    accent: accentGradient,
  },
  shadows: { card: '0 2px 12px #0000001F', raised: '0 1px 4px #00000033' },
};
