// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n, type TFunction } from 'i18next';

import { LANGUAGES, type Language } from '../domain/entities/fields';
import * as limits from '../domain/limits';
import * as de from './locales/de';
import * as en from './locales/en';
import * as fr from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
};

// One fixed instance for each language lets the renter's step, a PDF and the
// rest of the app use different languages at the same time.
const INSTANCES: Record<Language, i18n> = {
  en: createI18n('en', en),
  fr: createI18n('fr', fr),
  de: createI18n('de', de),
};

export function getI18n(language: Language): i18n {
  return INSTANCES[language];
}

export function getTranslator(language: Language): TFunction {
  return INSTANCES[language].getFixedT(language);
}

/** Maps a BCP 47 `locale` such as `fr-CH` to a supported language, or to English. */
export function resolveLanguage(locale: string): Language {
  const languageCode = locale.toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.find(language => language === languageCode) ?? 'en';
}

function createI18n(language: Language, translation: object): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: { ...translation } } },
    // React Native needs no escaping, and `src/pdf` escapes whole strings.
    interpolation: { escapeValue: false, defaultVariables: { ...limits } },
  });
  return instance;
}
