import type { OrderRequest } from '@food-delivery/contract';
import { priceLine } from '@food-delivery/domain';
import { useIsMutating, useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../data/connection';
import { dishesOf, menuQuery } from '../../../data/menu';
import { OfflineBanner } from '../../../shell/offline-banner';
import { useMoney } from '../../../shell/use-money';
import { AmountRow } from '../../../ui/amount-row';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { Fact } from '../../../ui/fact';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { cart, lineKey } from '../../common/cart/cart';
import { OrderLines } from '../../common/order-display/order-lines';
import { useAddresses } from '../addresses/use-addresses';
import { FIRST_TRY_KEY } from './send-checkout';

/** The order that is on its way to the server, with nothing to edit until its outcome is known. */
export function SendingOrder({ request, onBack }: { request: OrderRequest; onBack: () => void }) {
  const { t } = useTranslation();
  const money = useMoney();
  const isOnline = useIsOnline();
  const isFirstTry = useIsMutating({ mutationKey: FIRST_TRY_KEY }) > 0 && isOnline;
  const { data: menu } = useQuery(menuQuery(request.restaurantId));
  const address = useAddresses().data?.find(({ id }) => id === request.addressId);
  const entries = cart.use((state) => state.lines);
  const total = request.expectedTotal === undefined ? undefined : money(request.expectedTotal);

  // The menu speaks only for a line that has left the cart, as when a guest's cart took its place.
  const lines = request.lines.map((line) => {
    const entry = entries.find((other) => lineKey(other) === lineKey(line));
    const item = dishesOf(menu).find(({ id }) => id === line.itemId);
    const priced = priceLine(line, item);
    if (!entry) return priced;
    const options = entry.options?.map((name) => ({ name })) ?? priced.options;
    return { ...priced, name: entry.name, options, lineTotal: entry.each * line.qty };
  });

  const footer = (
    <>
      {isFirstTry ? (
        <Banner icon={Lock} message={t('checkout.sending')} />
      ) : (
        <Banner tone="warning" title={t('checkout.unsureTitle')} message={t('checkout.unsure')} />
      )}
      <Button
        size="large"
        label={t('checkout.place')}
        trailing={total}
        isLoading
        onPress={() => undefined}
      />
    </>
  );

  return (
    <Screen
      isTextOnly
      header={
        <Header title={t('checkout.title')} subtitle={menu?.restaurant.name} onBack={onBack} />
      }
      banner={<OfflineBanner />}
      footer={footer}
    >
      <Section title={t('checkout.items')} subtitle={t('checkout.locked')}>
        <Card gap="lg">
          <OrderLines order={{ lines }} />
          <Divider />
          {total && <AmountRow variant="total" label={t('orderRecord.total')} amount={total} />}
          {request.fulfilment === 'pickup' ? (
            <Fact icon={ShoppingBag} label={t('pickup.way.pickup')} />
          ) : (
            address && <Fact icon={MapPin} label={address.line} />
          )}
          {request.note ? <Fact icon={MessageSquareText} label={request.note} /> : null}
        </Card>
      </Section>
    </Screen>
  );
}
