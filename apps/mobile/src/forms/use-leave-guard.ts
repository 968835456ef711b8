import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../ui/confirm';

/** Asks before going back from unsaved typing. Call what it returns once that typing is saved. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  async function mayLeave() {
    return (
      isSaved.current ||
      confirm({
        title: t('errors.leave.title'),
        confirmLabel: t('errors.leave.confirm'),
        cancelLabel: t('errors.leave.cancel'),
        isDestructive: true,
      })
    );
  }

  usePreventRemove(isDirty, ({ data }) => {
    void mayLeave().then((isAllowed) => isAllowed && navigation.dispatch(data.action));
  });
  return () => {
    isSaved.current = true;
  };
}
