import { isProblem, type Order } from '@food-delivery/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { useIsOnline } from '../../../data/connection';
import { storeOrder } from '../../../data/order-cache';
import { catchUpOn } from '../../../data/fetch-order';
import { describeError } from '../../../i18n/describe-error';
import { randomId } from '../../../platform/random-id';
import { showToast } from '../../../platform/toast';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';

export function CancelButton({ order: { id: orderId, claim, paidOnline } }: { order: Order }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      api.cancelOrder({ params: { orderId }, body: {}, idempotencyKey: randomId() }),
    onSuccess: (order) => storeOrder(order),
    onError(error) {
      const isTooLate = isProblem(error, 'order-conflict');
      showToast({
        kind: 'error',
        title: isTooLate ? t('tracking.tooLateToCancel') : describeError(error),
      });
      catchUpOn(orderId);
    },
  });

  async function cancel() {
    const isSure = await confirm({
      title: t('tracking.cancelTitle'),
      message: t(claim || paidOnline > 0 ? 'transfer.willBeRefunded' : 'tracking.cancelMessage'),
      confirmLabel: t('tracking.cancelConfirm'),
      cancelLabel: t('tracking.keep'),
      isDestructive: true,
    });
    if (isSure) mutate();
  }

  return (
    <Button
      label={t('tracking.cancel')}
      variant="quiet"
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={() => void cancel()}
    />
  );
}
