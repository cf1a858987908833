export const NUMBER_FORMATS = ['1,234.56', '1.234,56', '1 234,56'] as const;

export type NumberFormat = (typeof NUMBER_FORMATS)[number];

export const MINUS_SIGN = '\u2212';
export const NO_BREAK_SPACE = '\u00a0';

export const SEPARATORS: Record<
  NumberFormat,
  { grouping: string; decimal: string }
> = {
  '1,234.56': { grouping: ',', decimal: '.' },
  '1.234,56': { grouping: '.', decimal: ',' },
  '1 234,56': { grouping: NO_BREAK_SPACE, decimal: ',' },
};

/** Writes an unsigned decimal such as `1234.50` in `numberFormat`, keeping every digit and a trailing point. */
export function formatDecimal(
  decimalText: string,
  numberFormat: NumberFormat,
): string {
  const { grouping, decimal } = SEPARATORS[numberFormat];
  const [integerDigits, ...fractionDigits] = decimalText.split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, grouping);
  return [groupedDigits, ...fractionDigits].join(decimal);
}
