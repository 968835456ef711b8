import type { Order } from '@food-delivery/contract';
import { isByHand } from '@food-delivery/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { useIsOnline } from '../../../data/connection';
import { storeOrder } from '../../../data/order-cache';
import { catchUpOn } from '../../../data/fetch-order';
import { FormError } from '../../../forms/form-error';
import { describeError } from '../../../i18n/describe-error';
import { randomId } from '../../../platform/random-id';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';
import { openInvoice } from './open-invoice';
import type { CorrectedClaim } from './reference-sheet';
import { useLatestClaim } from './use-latest-claim';

interface PaymentActionsProps {
  order: Order;
  onCorrect: (claim: CorrectedClaim) => void;
}

/** The ways forward for an unpaid order. Anything that moves money is never queued. */
export function PaymentActions({ order, onCorrect }: PaymentActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const isOnline = useIsOnline();
  const params = { orderId: order.id };

  const {
    mutate,
    variables: chosen,
    isPending,
    error,
  } = useMutation({
    async mutationFn(way: 'online' | 'cash') {
      if (way === 'online') await openInvoice(order.id, await api.payOrder({ params }));
      else storeOrder(await api.switchToCash({ params, idempotencyKey: randomId() }));
    },
    onError: () => catchUpOn(order.id),
  });
  const isTransfer = isByHand(order.paymentProvider);
  const isReported = order.claimedAt !== null;
  const latest = useLatestClaim(order);
  const lastFailure = order.lastPaymentFailed
    ? t(isTransfer ? 'transfer.notFound' : 'tracking.paymentFailed')
    : undefined;

  async function switchToCash() {
    const question = {
      title: t('transfer.cashTitle'),
      message: t('transfer.cashMessage', { amount: money(order.total) }),
      confirmLabel: t('tracking.payCash'),
      cancelLabel: t('transfer.keepTransfer'),
    };
    if (!isReported || (await confirm(question))) mutate('cash');
  }

  return (
    <>
      <FormError message={error ? describeError(error) : lastFailure} />
      {isReported && (
        <Button
          label={t(order.claim ? 'transfer.correct' : 'transfer.check')}
          variant={order.claim ? 'secondary' : 'primary'}
          size={order.claim ? 'normal' : 'large'}
          isDisabled={!isOnline || !latest}
          onPress={() => latest && onCorrect(latest)}
        />
      )}
      {isReported && !order.claim && (
        <Button
          label={t('transfer.sendNew')}
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Pay', params)}
        />
      )}
      {!isReported && (
        <Button
          label={t(order.lastPaymentFailed ? 'tracking.payAgain' : 'tracking.pay')}
          trailing={money(order.total)}
          size="large"
          isLoading={isPending && chosen === 'online'}
          isDisabled={!isOnline}
          onPress={() => (isTransfer ? navigation.navigate('Pay', params) : mutate('online'))}
        />
      )}
      <Button
        label={t('tracking.payCash')}
        variant="secondary"
        isLoading={isPending && chosen === 'cash'}
        isDisabled={!isOnline}
        onPress={() => void switchToCash()}
      />
    </>
  );
}
