import type { Language } from '../domain/language';
import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';

type Translation = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/** English defines the keys, and the type check fails when another language lacks one. The texts are model-made. */
export const TRANSLATIONS: Record<Language, Translation> = { en, de, es, fr };

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
};
