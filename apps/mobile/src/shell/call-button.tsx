import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { callPhone } from '../platform/call-phone';
import { showToast } from '../platform/toast';
import { Button } from '../ui/button';

interface CallButtonProps {
  name: string;
  phone: string;
  /** For where it is not plain who would answer. */
  label?: string;
}

export function CallButton({ name, phone, label }: CallButtonProps) {
  const { t } = useTranslation();

  async function call() {
    if ((await callPhone(phone)) === 'opened') return;
    showToast({ kind: 'info', title: t('common.cannotCall', { phone }) });
  }

  return (
    <Button
      label={label ?? t('common.call')}
      aria-label={label ?? t('common.callNamed', { name })}
      icon={Phone}
      variant="secondary"
      onPress={() => void call()}
    />
  );
}
