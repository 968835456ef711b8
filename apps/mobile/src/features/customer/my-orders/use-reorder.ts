import type { Order } from '@food-delivery/contract';
import { areChoicesValid, isOrderable, seenLineOf, soldOutChoices } from '@food-delivery/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { dishesOf, menuQuery } from '../../../data/menu';
import { queryClient } from '../../../data/query-client';
import { showToast } from '../../../platform/toast';
import { toastError } from '../../../shell/toast-error';
import { type CartEntry, seenAddressOf } from '../../common/cart/cart';
import { replaceCart } from '../../common/cart/edit-cart';

/** Fills the cart with the order as it was, so that checkout names whatever differs today. */
export function useReorder(order: Order) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function reorder() {
    const menu = await queryClient.query({
      ...menuQuery(order.restaurantId),
      networkMode: 'always',
    });
    const dishes = new Map(dishesOf(menu).map((item) => [item.id, item]));
    const lines: CartEntry[] = [];
    const leftOut: string[] = [];

    for (const line of order.lines) {
      const { itemId, name, qty, options, note } = line;
      const item = dishes.get(itemId);
      const choiceIds = options.map(({ choiceId }) => choiceId);
      if (!item || !isOrderable(item)) leftOut.push(t('history.gone', { name }));
      else if (!areChoicesValid(item.optionGroups, choiceIds))
        leftOut.push(t('history.optionsChanged', { name }));
      else if (soldOutChoices(item.optionGroups, choiceIds).length > 0)
        leftOut.push(t('history.choiceSoldOut', { name }));
      else lines.push({ itemId, qty, choiceIds, note, ...seenLineOf(line) });
    }
    if (order.idDiscount) leftOut.push(t('history.idDiscountLeftOut'));

    const { id, name } = menu.restaurant;
    if (lines.length === 0) {
      showToast({ kind: 'info', title: t('history.nothingLeft') });
      navigation.navigate('Restaurant', { restaurantId: id });
      return;
    }
    const { fulfilment, note, deliveryFee, addressSnapshot } = order;
    const isFilled = await replaceCart(t('history.replaceMessage'), {
      restaurant: { id, name },
      fulfilment,
      lines,
      note,
      leftOut,
      seen: fulfilment === 'pickup' ? {} : { deliveryFee, address: seenAddressOf(addressSnapshot) },
    });
    if (isFilled) navigation.navigate('Checkout');
  }
  return useMutation({ mutationFn: reorder, onError: toastError });
}
