import type { Menu } from '@food-delivery/contract';
import type { OrderLine, QuoteProblem } from '@food-delivery/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { dishesOf } from '../../../data/menu';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { Section } from '../../../ui/section';
import { cart, lineKey } from '../../common/cart/cart';
import { CartLine } from './cart-line';

export function CartLines({
  menu,
  priced,
  problems,
}: {
  menu: Menu;
  priced: OrderLine[];
  problems: QuoteProblem[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lines = cart.use((state) => state.lines);
  const dishes = new Map(dishesOf(menu).map((item) => [item.id, item]));
  const addMore = () =>
    navigation.dispatch(StackActions.popTo('Restaurant', { restaurantId: menu.restaurant.id }));

  return (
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
              priced={priced[index]}
              problem={problems.find(({ lineIndex }) => lineIndex === index)}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
