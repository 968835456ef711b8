import type * as Native from './device-language';

export const deviceLanguages: typeof Native.deviceLanguages = () =>
  navigator.languages.map((tag) => new Intl.Locale(tag).language);

export const declareLanguage: typeof Native.declareLanguage = (language) => {
  document.documentElement.lang = language;
};
