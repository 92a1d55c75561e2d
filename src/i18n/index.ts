// Hermes has no Intl.PluralRules, and without it i18next loses the Hebrew dual form.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { AREAS } from './areas';

export type Language = 'he' | 'en';

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { he: 'עברית', en: 'English' };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] } };
  }
}

function collectMessages(language: Language) {
  const entries = Object.entries(AREAS).map(([area, messages]) => [area, messages[language]]);
  return { translation: Object.fromEntries(entries) };
}

export const i18n = i18next.createInstance();

void i18n.use(initReactI18next).init({
  lng: 'he',
  resources: { he: collectMessages('he'), en: collectMessages('en') },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language as Language;
}

export function getDirection(language: Language): 'rtl' | 'ltr' {
  return language === 'he' ? 'rtl' : 'ltr';
}
