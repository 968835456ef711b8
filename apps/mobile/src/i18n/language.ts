import { type Language, LANGUAGES, statusName } from '@food-delivery/contract';
import type { Fulfilment, OrderStatus } from '@food-delivery/domain';
import { declareLanguage, deviceLanguages } from '../platform/device-language';
import { storage } from '../platform/storage';
import { i18n } from '.';

const KEY = 'language';

/** Fetched only for those who read it. English is built in, and stands in until then. */
const CATALOGUES = { fil: async () => (await import('./locales/fil')).fil };

const asLanguage = (code: string | null | undefined) =>
  LANGUAGES.find((language) => language === (code === 'tl' ? 'fil' : code));

/** Undefined while the app follows the device. */
export const chosenLanguage = () => asLanguage(storage.get(KEY));

export const currentLanguage = (): Language => asLanguage(i18n.language) ?? 'en';

const wantedLanguage = () =>
  chosenLanguage() ?? deviceLanguages().map(asLanguage).find(Boolean) ?? 'en';

export async function applyLanguage(): Promise<void> {
  const language = wantedLanguage();
  if (language !== 'en')
    i18n.addResourceBundle(language, 'translation', await CATALOGUES[language]());
  // Another may have been chosen while this one loaded.
  if (language !== wantedLanguage() || language === i18n.language) return;
  await i18n.changeLanguage(language);
  declareLanguage(language);
}

export function chooseLanguage(language: Language | undefined): Promise<void> {
  if (language) storage.set(KEY, language);
  else storage.remove(KEY);
  return applyLanguage();
}

export const describeStatus = (status: OrderStatus, fulfilment?: Fulfilment) =>
  statusName(currentLanguage(), status, fulfilment);
