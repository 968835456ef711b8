import type { Order } from '@food-delivery/contract';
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

/** The two ways forward for an unpaid order. Anything that moves money is never queued. */
export function PaymentActions({ order }: { order: Order }) {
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
  const isTransfer = order.paymentProvider === 'transfer';
  const lastFailure = order.lastPaymentFailed
    ? t(isTransfer ? 'transfer.notFound' : 'tracking.paymentFailed')
    : undefined;

  async function switchToCash() {
    const question = {
      title: t('transfer.cashTitle'),
      message: t('transfer.willBeRefunded'),
      confirmLabel: t('tracking.payCash'),
    };
    if (!order.claim || (await confirm(question))) mutate('cash');
  }

  return (
    <>
      <FormError message={error ? describeError(error) : lastFailure} />
      {!order.claim && (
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
