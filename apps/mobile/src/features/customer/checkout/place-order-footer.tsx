import { isRefusal, type OrderRequest } from '@food-delivery/contract';
import { awaitsPayment, seenLineOf } from '@food-delivery/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useIsOnline } from '../../../data/connection';
import { FormError } from '../../../forms/form-error';
import { describeError } from '../../../i18n/describe-error';
import { navigateWhenReady } from '../../../shell/navigation-ref';
import { toastError } from '../../../shell/toast-error';
import { useCurrency, useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';
import { useIsTyping } from '../../../ui/typing';
import { useIsWide } from '../../../ui/use-breakpoint';
import { cart, seenAddressOf } from '../../common/cart/cart';
import { openInvoice } from '../payment/open-invoice';
import { ChangesNotice } from './changes-notice';
import { CheckoutBlock } from './checkout-block';
import { readChangeFor } from './payment-choice';
import { RefusalNotice } from './refusal-notice';
import { FIRST_TRY_KEY, sendCheckout } from './send-checkout';
import { useCartChanges } from './use-cart-changes';
import type { CartQuote } from './use-cart-quote';

export function PlaceOrderFooter({ quote }: { quote: CartQuote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const isTyping = useIsTyping();
  const unseen = useCartChanges(quote);
  const { request, priced, blocks, promoProblem, validUntil } = quote;
  const { paymentMethod } = quote.quoted;
  const isPickup = request.fulfilment === 'pickup';

  const typedChange = cart.use((state) => state.changeFor);
  const change = readChangeFor(
    paymentMethod === 'cod' && !isPickup ? typedChange : '',
    priced.total,
    useCurrency(),
  );

  const { mutate } = useMutation({
    mutationKey: FIRST_TRY_KEY,
    // It outlives this footer, and at 0 the cache would try to sweep it on every tick until it ends.
    gcTime: 1000,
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
    onError(error) {
      // The customer may have left while it was being sent.
      if (isRefusal(error)) navigateWhenReady('Checkout', undefined);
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
      seen: {
        lines: priced.lines.map(seenLineOf),
        address: seenAddressOf(quote.quoted.address),
        deliveryFee: priced.deliveryFee,
      },
      validUntil,
    });
  }

  // Above a keyboard, the list of changes would cover the field.
  if (unseen.isAnyUnseen && isTyping) {
    return (
      <Button
        size="large"
        variant="secondary"
        icon={TriangleAlert}
        label={t('checkout.reviewChanges')}
        onPress={() => Keyboard.dismiss()}
      />
    );
  }

  const isHeldUp = blocks.length > 0 || unseen.isAnyUnseen;
  return (
    <>
      {!isOnline && <Banner tone="neutral" message={t('checkout.offline')} />}
      <RefusalNotice isExplained={isHeldUp} />
      <CheckoutBlock quote={quote} />
      <FormError message={change.error && t('checkout.checkChange')} />
      {quote.error && isOnline && (
        <Banner
          tone="danger"
          message={describeError(quote.error)}
          action={{ label: t('common.retry'), onPress: () => void quote.refetch() }}
        />
      )}
      {unseen.isAnyUnseen && <ChangesNotice {...unseen} />}
      {/* On a phone the code and the choice themselves are a long scroll away. */}
      {promoProblem && !unseen.isAnyUnseen && (
        <Text variant="label" tone="warning" align="center">
          {t('checkout.withoutCode', { code: request.promoCode ?? '' })}
        </Text>
      )}
      {!isWide && !unseen.isAnyUnseen && (
        <Text variant="small" tone="muted" align="center">
          {t(`checkout.paying.${paymentMethod === 'cod' && isPickup ? 'pickup' : paymentMethod}`)}
        </Text>
      )}
      <Button
        size="large"
        label={t('checkout.place')}
        trailing={money(priced.total)}
        isDisabled={!isOnline || !validUntil || isHeldUp || change.error !== undefined}
        onPress={place}
      />
    </>
  );
}
