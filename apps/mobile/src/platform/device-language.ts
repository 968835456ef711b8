import { getLocales } from 'expo-localization';

/** The languages that the device's owner reads, such as `en` and `fil`, the best first. */
export const deviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);

/** Tells screen readers how to pronounce the page. A phone goes by its own setting. */
export const declareLanguage: (language: string) => void = () => undefined;
