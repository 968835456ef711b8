import { isProblem, isRefusal, type OrderRequest } from '@food-delivery/contract';
import { awaitsPayment, type PaymentMethod } from '@food-delivery/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../data/connection';
import { menuQuery } from '../../../data/menu';
import { queryClient } from '../../../data/query-client';
import { FormError } from '../../../forms/form-error';
import { describeError, describeFieldError } from '../../../i18n/describe-error';
import { toastError } from '../../../shell/toast-error';
import { useCurrency, useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';
import { useIsWide } from '../../../ui/use-breakpoint';
import { cart } from '../../common/cart/cart';
import { openInvoice } from '../payment/open-invoice';
import { CheckoutBlock } from './checkout-block';
import { readChangeFor } from './payment-choice';
import { CHECKOUT_KEY, sendCheckout } from './send-checkout';
import type { CartQuote } from './use-cart-quote';

export function PlaceOrderFooter({
  quote,
  paymentMethod,
}: {
  quote: CartQuote;
  paymentMethod: PaymentMethod;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const isInDoubt = cart.use((state) => state.inDoubt !== null);
  const { request, priced, blocks, promoProblem, validUntil } = quote;
  const isPickup = request.fulfilment === 'pickup';

  const typedChange = cart.use((state) => state.changeFor);
  const change = readChangeFor(
    paymentMethod === 'cod' && !isPickup ? typedChange : '',
    priced.total,
    useCurrency(),
  );

  const { mutate, isPending, error, variables } = useMutation({
    mutationKey: CHECKOUT_KEY,
    mutationFn: (order: OrderRequest) => sendCheckout(order),
    onSuccess(placed) {
      if (!placed) return;
      const { order, invoice } = placed;
      const params = { orderId: order.id };
      const isTransferDue = order.paymentProvider === 'transfer' && awaitsPayment(order);
      navigation.reset({
        routes: [
          { name: 'Ordering' },
          { name: 'Tracking', params },
          ...(isTransferDue ? [{ name: 'Pay' as const, params }] : []),
        ],
      });
      if (invoice && !isTransferDue) openInvoice(order.id, invoice).catch(toastError);
    },
    async onError(failure) {
      if (!isRefusal(failure)) return;
      void queryClient.invalidateQueries(menuQuery(request.restaurantId));
      await quote.refetch();
    },
  });

  function place() {
    const promoCode = promoProblem ? null : request.promoCode;
    mutate({
      ...request,
      promoCode,
      paymentMethod,
      changeFor: change.amount,
      idCard: priced.idSaving ? cart.read().idCard : undefined,
      note: cart.read().note,
      expectedTotal: priced.total,
      validUntil,
    });
  }

  function failure() {
    if (change.error) return t('checkout.checkChange');
    if (isProblem(error, 'total-changed')) {
      return t('checkout.totalChanged', {
        from: money(variables?.expectedTotal ?? 0),
        to: money(error.document.total ?? 0),
      });
    }
    // A refusal for something in the cart shows through the fresh quote, and goes when that is mended.
    if (isRefusal(error) && !error.document.problems) {
      const [fieldError] = error.document.errors ?? [];
      return fieldError ? describeFieldError(fieldError) : describeError(error);
    }
    return undefined;
  }

  return (
    <>
      {isInDoubt && !isPending && (
        <Banner tone="warning" title={t('checkout.unsureTitle')} message={t('checkout.unsure')} />
      )}
      {!isInDoubt && !isOnline && <Banner tone="neutral" message={t('checkout.offline')} />}
      <CheckoutBlock quote={quote} />
      <FormError message={failure()} />
      {quote.error && isOnline && !failure() && (
        <Banner
          tone="danger"
          message={describeError(quote.error)}
          action={{ label: t('common.retry'), onPress: () => void quote.refetch() }}
        />
      )}
      {/* On a phone the choice itself is a long scroll away. */}
      {!isWide && (
        <Text variant="small" tone="muted" align="center">
          {t(`checkout.paying.${paymentMethod === 'cod' && isPickup ? 'pickup' : paymentMethod}`)}
        </Text>
      )}
      <Button
        size="large"
        label={t('checkout.place')}
        trailing={money(priced.total)}
        isLoading={isPending || isInDoubt}
        isDisabled={!isOnline || !validUntil || blocks.length > 0 || change.error !== undefined}
        onPress={place}
      />
    </>
  );
}
