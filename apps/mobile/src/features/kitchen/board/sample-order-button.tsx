import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { storeOrder } from '../../../data/order-cache';
import { useServerInfo } from '../../../data/server-info';
import { useWorkplace } from '../../../data/workplace';
import { randomId } from '../../../platform/random-id';
import { toastError } from '../../../shell/toast-error';
import { Button } from '../../../ui/button';

/** Only the demo has one. */
export function SampleOrderButton({ onSent }: { onSent?: () => void }) {
  const { t } = useTranslation();
  const { restaurantId } = useWorkplace();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.sendSampleOrder({ params: { restaurantId }, idempotencyKey: randomId() }),
    onSuccess: (order) => storeOrder(order),
    onError: toastError,
  });
  if (!useServerInfo()?.isDemo) return null;

  return (
    <Button
      variant="secondary"
      label={t('board.sample')}
      isLoading={isPending}
      onPress={() => mutate(undefined, { onSuccess: onSent })}
    />
  );
}
