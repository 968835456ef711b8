import { MAX_NOTE_LENGTH, type Menu } from '@food-delivery/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../../shell/offline-banner';
import { Card } from '../../../ui/card';
import { Columns } from '../../../ui/columns';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { cart } from '../../common/cart/cart';
import { FulfilmentChoice } from '../../common/cart/fulfilment-choice';
import { OrderTotals } from '../../common/order-display/order-totals';
import { PickupPlace } from '../../common/order-display/pickup-place';
import { CartLines } from './cart-lines';
import { DeliveryAddress } from './delivery-address';
import { IdDiscountField } from './id-discount-field';
import { PaymentChoice } from './payment-choice';
import { PlaceOrderFooter } from './place-order-footer';
import { PromoCodeField } from './promo-code-field';
import { useCartQuote } from './use-cart-quote';

export function CheckoutForm({ menu, header }: { menu: Menu; header: ReactNode }) {
  const { t } = useTranslation();
  const note = cart.use((state) => state.note);
  const quote = useCartQuote(menu);
  const isPickup = quote.request.fulfilment === 'pickup';

  const order = (
    <>
      {menu.restaurant.offersPickup && <FulfilmentChoice />}
      {isPickup ? (
        <PickupPlace place={menu.restaurant} />
      ) : (
        <DeliveryAddress isOutOfRange={quote.blocks.some(({ code }) => code === 'out-of-range')} />
      )}
      <Stack>
        <CartLines menu={menu} priced={quote.priced.lines} problems={quote.blocks} />
        <TextField
          label={t('checkout.note')}
          value={note}
          maxLength={MAX_NOTE_LENGTH}
          onChangeText={(text) => cart.update(() => ({ note: text }))}
        />
      </Stack>
    </>
  );
  const payment = (
    <>
      <Section title={t('checkout.discounts')}>
        <PromoCodeField quote={quote} />
        <IdDiscountField quote={quote} />
      </Section>
      <Section title={t('checkout.payment')}>
        <PaymentChoice
          value={quote.quoted.paymentMethod}
          onChange={(paymentMethod) => cart.update(() => ({ paymentMethod }))}
          provider={menu.restaurant.onlinePayment}
          isPickup={isPickup}
          total={quote.priced.total}
        />
        <Card>
          <OrderTotals
            order={{
              ...quote.priced,
              fulfilment: quote.request.fulfilment,
              idDiscount: quote.priced.idSaving,
            }}
          />
        </Card>
        <Text variant="small" tone="muted">
          {t('orderRecord.notice')}
        </Text>
      </Section>
    </>
  );

  return (
    <Screen
      width="wide"
      header={header}
      banner={<OfflineBanner />}
      footer={<PlaceOrderFooter quote={quote} />}
    >
      <Columns main={order} side={payment} />
    </Screen>
  );
}
