import type { ColorToken } from '../styles/theme';

export type Tone = 'neutral' | 'warning' | 'error' | 'accent';

export const TONE_COLORS: Record<
  Tone,
  { background: ColorToken; foreground: ColorToken }
> = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  error: { background: 'negativeSurface', foreground: 'negative' },
  accent: { background: 'lime', foreground: 'onAccent' },
};
