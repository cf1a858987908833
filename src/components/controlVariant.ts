import type { ColorToken } from '../styles/theme';

export type ControlVariant = 'muted' | 'header' | 'primary' | 'plain';

export const CONTROL_COLORS: Record<
  ControlVariant,
  { background?: ColorToken; foreground: ColorToken }
> = {
  muted: { background: 'surfaceMuted', foreground: 'textPrimary' },
  header: { background: 'headerControl', foreground: 'onHeader' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  plain: { foreground: 'textPrimary' },
};
