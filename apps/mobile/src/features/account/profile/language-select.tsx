import { type Language, LANGUAGES } from '@food-delivery/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, chosenLanguage } from '../../../i18n/language';
import { toastError } from '../../../shell/toast-error';
import { Select } from '../../../ui/select';

/** Each is named in itself, so that it can be found from the other. */
const NAMES: Record<Language, string> = { en: 'English', fil: 'Filipino' };

export function LanguageSelect() {
  const { t } = useTranslation();
  const [value, setValue] = useState<Language | 'device'>(chosenLanguage() ?? 'device');
  const options = [
    { value: 'device', label: t('profile.deviceLanguage') } as const,
    ...LANGUAGES.map((language) => ({ value: language, label: NAMES[language] })),
  ];

  function choose(next: typeof value) {
    setValue(next);
    chooseLanguage(next === 'device' ? undefined : next).catch(toastError);
  }
  return <Select label={t('profile.language')} options={options} value={value} onChange={choose} />;
}
