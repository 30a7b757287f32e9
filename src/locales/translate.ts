import { I18n } from 'i18n-js';

import { en } from './en';

type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n({ en }, { locale: 'en' });

// The default substitutes one placeholder at a time, so it would expand "%{time}" in a place name.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));

/** `values.count` selects the plural form. */
export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
