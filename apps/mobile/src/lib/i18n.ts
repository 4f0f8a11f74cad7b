// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

/** Filled by `src/texts.ts`, which lists every feature's texts. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: {},
  initAsync: false,
  // Texts are never parsed as markup.
  interpolation: { escapeValue: false },
});
