import type { Order } from '@food-delivery/contract';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { useReorder } from './use-reorder';

export function ReorderButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useReorder(order);
  return (
    <Button
      variant="secondary"
      icon={RotateCcw}
      label={t('history.reorder')}
      aria-label={t('history.reorderNamed', { name: order.restaurantSnapshot.name })}
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}
