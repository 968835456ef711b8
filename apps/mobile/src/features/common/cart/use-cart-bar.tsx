import { sumOf } from '@food-delivery/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { cart } from './cart';

/** A screen's footer, or nothing while the cart is empty or is another restaurant's. */
export function useCartBar(restaurantId?: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { restaurant, lines } = cart.use();
  if (lines.length === 0 || (restaurantId && restaurantId !== restaurant?.id)) return null;

  return (
    <Button
      size="large"
      label={t('cart.viewWithCount', { count: sumOf(lines.map(({ qty }) => qty)) })}
      trailing={money(sumOf(lines.map(({ each, qty }) => each * qty)))}
      onPress={() => navigation.navigate('Checkout')}
    />
  );
}
