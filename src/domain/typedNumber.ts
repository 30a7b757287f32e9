/** Regular expression source for an unsigned number with a decimal point or comma. */
export const DECIMAL_SOURCE = String.raw`(?:\d+(?:[.,]\d*)?|[.,]\d+)`;

/** Maps the digits, signs and spaces that keyboards and pasted text contain to lowercase ASCII. */
export function normalizeTypedNumber(text: string): string {
  return (
    text
      .normalize('NFKC')
      // Zero-width characters and direction marks.
      .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      // Arabic-Indic and Persian digits: both ranges start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066b/g, '.')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase()
  );
}

/** `text` must match `DECIMAL_SOURCE`; an unmatched optional group counts as 0. */
export function parseDecimal(text: string | undefined): number {
  return text ? Number(text.replace(',', '.')) : 0;
}
