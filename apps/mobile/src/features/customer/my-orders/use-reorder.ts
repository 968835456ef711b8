import type { Order } from '@food-delivery/contract';
import { areChoicesValid, isOrderable, soldOutChoices } from '@food-delivery/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { dishesOf, menuQuery } from '../../../data/menu';
import { queryClient } from '../../../data/query-client';
import { showToast } from '../../../platform/toast';
import { toastError } from '../../../shell/toast-error';
import { useMoney } from '../../../shell/use-money';
import { cart, type CartEntry, confirmClearing, entryOf, mergeLines } from '../../common/cart/cart';

/** Fills the cart from today's menu at today's prices, and names whatever differs. */
export function useReorder(order: Order) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();

  async function reorder() {
    const menu = await queryClient.query({
      ...menuQuery(order.restaurantId),
      networkMode: 'always',
    });
    const dishes = new Map(dishesOf(menu).map((item) => [item.id, item]));
    const lines: CartEntry[] = [];
    const changes: string[] = [];

    for (const { itemId, name, qty, options, note, lineTotal } of order.lines) {
      const item = dishes.get(itemId);
      const choiceIds = options.map(({ choiceId }) => choiceId);
      if (!item || !isOrderable(item)) changes.push(t('history.gone', { name }));
      else if (!areChoicesValid(item.optionGroups, choiceIds))
        changes.push(t('history.optionsChanged', { name }));
      else if (soldOutChoices(item.optionGroups, choiceIds).length > 0)
        changes.push(t('history.choiceSoldOut', { name }));
      else {
        const entry = entryOf({ itemId, qty, choiceIds, note }, item);
        lines.push(entry);
        if (entry.each * qty !== lineTotal)
          changes.push(
            t('history.repriced', { name, from: money(lineTotal / qty), to: money(entry.each) }),
          );
      }
    }

    const { id, name } = menu.restaurant;
    if (lines.length === 0) {
      showToast({ kind: 'info', title: t('history.nothingLeft') });
      navigation.navigate('Restaurant', { restaurantId: id });
    } else if (
      cart.read().lines.length === 0 ||
      (await confirmClearing(t('history.replaceMessage')))
    ) {
      cart.update(() => ({
        restaurant: { id, name },
        fulfilment: order.fulfilment,
        lines: mergeLines(lines),
        note: '',
        changes,
        idMarks: {},
      }));
      navigation.navigate('Checkout');
    }
  }
  return useMutation({ mutationFn: reorder, onError: toastError });
}
