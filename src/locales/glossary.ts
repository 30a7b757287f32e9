import { normalizeSearchTerm } from '@/domain/places';

import { en } from './en';
import { translate } from './translate';

/** A term without an entry is a type error. */
export type GlossaryTerm = keyof typeof en.glossaryEntries;

export interface GlossaryEntry {
  key: GlossaryTerm;
  title: string;
  body: string;
}

function listEntries(): GlossaryEntry[] {
  return (Object.keys(en.glossaryEntries) as GlossaryTerm[]).map((key) => ({
    key,
    title: translate(`glossaryEntries.${key}.title`),
    body: translate(`glossaryEntries.${key}.body`),
  }));
}

/** The entries that contain every word of `query`, with matches in the title first. */
export function searchGlossary(query: string): GlossaryEntry[] {
  const words = query.split(/[\s-]+/).map(normalizeSearchTerm);
  const containsWords = (text: string): boolean =>
    words.every((word) => text.toLowerCase().includes(word));

  const matches = listEntries().filter(({ title, body }) => containsWords(`${title} ${body}`));
  return [
    ...matches.filter(({ title }) => containsWords(title)),
    ...matches.filter(({ title }) => !containsWords(title)),
  ];
}
