import type { Menu } from '@food-delivery/contract';
import { quote } from '@food-delivery/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dishesOf } from '../../../data/menu';
import { serverNow } from '../../../data/server-time';
import { OfflineBanner } from '../../../shell/offline-banner';
import { useMoney } from '../../../shell/use-money';
import { AmountRow } from '../../../ui/amount-row';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { cart } from '../../common/cart/cart';
import { CartLines } from './cart-lines';

/** A guest can still change the cart here. The fee and any discount come with an account. */
export function GuestCheckout({ menu, header }: { menu: Menu; header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      <Button size="large" label={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
      <Button
        variant="secondary"
        label={t('join.haveAccount')}
        onPress={() => navigation.navigate('SignIn')}
      />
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
