/**
 * Text that a spreadsheet would evaluate; an export prefixes it with an apostrophe.
 * Text that already looks escaped matches too, so that `unescapeFormula` restores every value exactly.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}
