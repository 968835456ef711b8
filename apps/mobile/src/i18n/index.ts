import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
    strictInterpolationChecks: true;
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, and i18next then takes 1 as "one" and the rest as "other".
// That is English's own rule, and Filipino words both forms alike. Any other needs a polyfill.
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders text as text, so escaping would only show "&amp;" to people.
  interpolation: { escapeValue: false },
});
