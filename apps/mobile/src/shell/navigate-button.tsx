import type { Point } from '@food-delivery/domain';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { openDirections } from '../platform/open-directions';
import { showToast } from '../platform/toast';
import { Button } from '../ui/button';

export function NavigateButton({ to }: { to: Point }) {
  const { t } = useTranslation();
  const navigate = () =>
    void openDirections(to).catch(() =>
      showToast({ kind: 'error', title: t('rider.cannotNavigate') }),
    );
  return (
    <Button variant="secondary" icon={Navigation} label={t('rider.navigate')} onPress={navigate} />
  );
}
