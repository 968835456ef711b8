import { isProblem, type Order } from '@food-delivery/contract';
import { awaitsPayment, isByHand } from '@food-delivery/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { useIsOnline } from '../../../data/connection';
import { storeOrder } from '../../../data/order-cache';
import { catchUpOn } from '../../../data/fetch-order';
import { describeError } from '../../../i18n/describe-error';
import { randomId } from '../../../platform/random-id';
import { showToast } from '../../../platform/toast';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';

/** What becomes of any money that was sent. */
function moneyAtStake(order: Order) {
  const isTransfer = isByHand(order.paymentProvider);
  if (order.paidOnline > 0) return isTransfer ? 'received' : 'paid';
  if (order.claimedAt) return 'reported';
  return isTransfer && awaitsPayment(order) ? 'unreported' : 'none';
}

export function CancelButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { id: orderId, paidOnline } = order;
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      api.cancelOrder({ params: { orderId }, body: {}, idempotencyKey: randomId() }),
    onSuccess: (cancelled) => storeOrder(cancelled),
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
      message: t(`tracking.cancelMessage.${moneyAtStake(order)}`, { amount: money(paidOnline) }),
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
