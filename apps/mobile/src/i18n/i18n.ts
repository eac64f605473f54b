import type { Language } from '@sorte-perto/domain/player';
import { createInstance } from 'i18next';

import en from '../../locales/en.json';
import pt from '../../locales/pt.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof pt };
  }
}

/** Bare `pt` would mean Brazil's money and plurals. */
export const LOCALE_TAGS: Record<Language, string> = { pt: 'pt-PT', en: 'en-GB' };

export const i18n = createInstance();

void i18n.init({
  lng: LOCALE_TAGS.pt,
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
  // Each language is checked against the other, so a missing string fails the type check.
  resources: {
    [LOCALE_TAGS.pt]: { translation: pt satisfies typeof en },
    [LOCALE_TAGS.en]: { translation: en satisfies typeof pt },
  },
});
