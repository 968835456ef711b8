import { sumOf } from '@food-delivery/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { dishesOf, menuQuery } from '../../../data/menu';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { cart, type CartEntry, entryOf } from './cart';

/** A screen's footer, or nothing while the cart is empty or is another restaurant's. */
export function useCartBar(restaurantId?: string) {
  const ownId = cart.use(({ restaurant, lines }) =>
    lines.length > 0 ? restaurant?.id : undefined,
  );
  if (!ownId || (restaurantId && restaurantId !== ownId)) return null;
  return <CartBar restaurantId={ownId} />;
}

function CartBar({ restaurantId }: { restaurantId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { lines, inDoubt, refusal } = cart.use();
  const { data: menu } = useQuery({ ...menuQuery(restaurantId), enabled: useIsFocused() });
  const dishes = inDoubt ? [] : dishesOf(menu);

  function costOf(entry: CartEntry) {
    const item = dishes.find(({ id }) => id === entry.itemId);
    return (item ? entryOf(entry, item) : entry).each * entry.qty;
  }

  return (
    <>
      {inDoubt && <Banner tone="warning" message={t('cart.locked')} />}
      {refusal && <Banner tone="warning" message={t('cart.notPlaced')} />}
      <Button
        size="large"
        label={t('cart.viewWithCount', { count: sumOf(lines.map(({ qty }) => qty)) })}
        trailing={money(sumOf(lines.map(costOf)))}
        onPress={() => navigation.navigate('Checkout')}
      />
    </>
  );
}
