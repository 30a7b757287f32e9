/** Letters that Unicode does not decompose into a base letter and an accent. */
const ASCII_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
};

/** Drops case, accents, punctuation and spaces: "São Paulo" becomes "saopaulo". */
export function normalizeSearchTerm(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, (character) => ASCII_SPELLINGS[character] ?? '');
}

/** Joins the spellings of one name as "|first|second|", so one `includes` call tests them all. */
export function createSearchKey(spellings: readonly string[]): string {
  const terms = new Set(spellings.map(normalizeSearchTerm).filter(Boolean));
  return terms.size === 0 ? '' : `|${[...terms].join('|')}|`;
}

export function createExactPattern(term: string): string {
  return `|${term}|`;
}

export function createPrefixPattern(term: string): string {
  return `|${term}`;
}
