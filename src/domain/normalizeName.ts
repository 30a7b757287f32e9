/** Composes accents, and reduces the line breaks and repeated spaces of pasted text to one space. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}
