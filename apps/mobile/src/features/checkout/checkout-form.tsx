import { MAX_NOTE_LENGTH, type Menu } from '@food-delivery/contract';
import type { PaymentMethod } from '@food-delivery/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dishesOf } from '../../data/menu';
import { OfflineBanner } from '../../shell/offline-banner';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { Divider } from '../../ui/divider';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { cart, lineKey } from '../cart/cart';
import { OrderTotals } from '../order-record/order-totals';
import { CartLine } from './cart-line';
import { DeliveryAddress } from './delivery-address';
import { IdDiscountField } from './id-discount-field';
import { PaymentChoice } from './payment-choice';
import { PlaceOrderFooter } from './place-order-footer';
import { PromoCodeField } from './promo-code-field';
import { useCartQuote } from './use-cart-quote';

export function CheckoutForm({ menu, header }: { menu: Menu; header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lines, note, changes } = cart.use();

  const { onlinePayment } = menu.restaurant;
  const [chosenMethod, setPaymentMethod] = useState<PaymentMethod>('cod');
  const paymentMethod = onlinePayment ? chosenMethod : 'cod';
  const quote = useCartQuote(menu, paymentMethod);
  const dishes = new Map(dishesOf(menu).map((item) => [item.id, item]));

  const addMore = () =>
    navigation.dispatch(StackActions.popTo('Restaurant', { restaurantId: menu.restaurant.id }));

  const order = (
    <>
      {changes.length > 0 && (
        <Banner tone="warning" title={t('history.changedTitle')} message={changes.join('\n')} />
      )}
      <Section
        title={t('checkout.items')}
        trailing={<Button variant="quiet" label={t('checkout.addMore')} onPress={addMore} />}
      >
        <Card gap="lg">
          {lines.map((entry, index) => (
            <Fragment key={lineKey(entry)}>
              {index > 0 && <Divider />}
              <CartLine
                entry={entry}
                item={dishes.get(entry.itemId)}
                priced={quote.priced.lines[index]}
                problem={quote.blocks.find(({ lineIndex }) => lineIndex === index)}
              />
            </Fragment>
          ))}
        </Card>
      </Section>
      <DeliveryAddress isOutOfRange={quote.blocks.some(({ code }) => code === 'out-of-range')} />
      <TextField
        label={t('checkout.note')}
        value={note}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={(text) => cart.update(() => ({ note: text }))}
      />
    </>
  );
  const payment = (
    <Section title={t('checkout.payment')}>
      <PaymentChoice
        value={paymentMethod}
        onChange={setPaymentMethod}
        provider={onlinePayment}
        total={quote.priced.total}
      />
      <PromoCodeField quote={quote} />
      <IdDiscountField quote={quote} />
      <Card>
        <OrderTotals order={{ ...quote.priced, idDiscount: quote.priced.idSaving }} />
      </Card>
      <Text variant="small" tone="muted">
        {t('orderRecord.notice')}
      </Text>
    </Section>
  );

  return (
    <Screen
      width="wide"
      header={header}
      banner={<OfflineBanner />}
      footer={<PlaceOrderFooter quote={quote} paymentMethod={paymentMethod} />}
    >
      <Columns main={order} side={payment} />
    </Screen>
  );
}
