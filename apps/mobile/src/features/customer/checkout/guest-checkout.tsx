import type { Menu } from '@food-delivery/contract';
import { quote } from '@food-delivery/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dishesOf } from '../../../data/menu';
import { serverNow } from '../../../data/server-time';
import { OfflineBanner } from '../../../shell/offline-banner';
import { useMoney } from '../../../shell/use-money';
import { AmountRow } from '../../../ui/amount-row';
import { Card } from '../../../ui/card';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { cart } from '../../common/cart/cart';
import { SignInButtons } from '../../common/identity/sign-in-buttons';
import { CartLines } from './cart-lines';

/** A guest can still change the cart here. The fee and any discount come with an account. */
export function GuestCheckout({ menu, header }: { menu: Menu; header: ReactNode }) {
  const { t } = useTranslation();
  const money = useMoney();
  const lines = cart.use((state) => state.lines);
  const priced = quote({
    restaurant: menu.restaurant,
    address: null,
    items: dishesOf(menu),
    lines,
    promotion: null,
    now: serverNow(),
  });

  const footer = (
    <>
      <Text variant="small" tone="muted" align="center">
        {t('checkout.guest')}
      </Text>
      <SignInButtons />
    </>
  );

  return (
    <Screen header={header} banner={<OfflineBanner />} footer={footer}>
      <CartLines menu={menu} priced={priced.lines} problems={priced.problems} />
      <Card>
        <AmountRow
          variant="total"
          label={t('orderRecord.subtotal')}
          amount={money(priced.subtotal)}
        />
      </Card>
    </Screen>
  );
}
