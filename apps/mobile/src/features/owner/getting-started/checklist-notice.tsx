import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';
import { useChecklist } from './use-checklist';

/** On an owner's board until the first order. */
export function ChecklistNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { steps } = useChecklist();
  const done = steps.filter(({ isDone }) => isDone).length;
  if (done === steps.length) return null;

  return (
    <Banner
      icon={ListChecks}
      title={t('checklist.title')}
      message={t('checklist.progress', { done, total: steps.length })}
      action={{ label: t('common.continue'), onPress: () => navigation.navigate('Checklist') }}
    />
  );
}
