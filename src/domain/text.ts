/**
 * The form in which text is compared without regard to letter case, in any script.
 * Upper-casing first equates `ß` with `ss`; lower-casing writes a sigma at the end of a word as `ς`.
 */
export function foldCase(text: string): string {
  return text.toUpperCase().toLowerCase().replaceAll('ς', 'σ').normalize('NFC');
}
