import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { i18n } from '../i18n';
import { confirm } from '../ui/confirm';

export function confirmDiscarding(): Promise<boolean> {
  const { t } = i18n;
  return confirm({
    title: t('errors.leave.title'),
    confirmLabel: t('errors.leave.confirm'),
    cancelLabel: t('errors.leave.cancel'),
    isDestructive: true,
  });
}

/** Asks before going back from unsaved typing. Call what it returns once that typing is saved. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  const mayLeave = async () => isSaved.current || confirmDiscarding();

  usePreventRemove(isDirty, ({ data }) => {
    void mayLeave().then((isAllowed) => isAllowed && navigation.dispatch(data.action));
  });
  return () => {
    isSaved.current = true;
  };
}
