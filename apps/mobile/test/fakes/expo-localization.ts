import { phone } from '../phone';

export const getLocales = () => phone.languages.map((languageCode) => ({ languageCode }));
