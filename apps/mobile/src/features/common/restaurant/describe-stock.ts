import type { MenuItem } from '@food-delivery/contract';
import type { TFunction } from 'i18next';
import { serverNow } from '../../../data/server-time';
import { formatUpcoming } from '../../../i18n/format-time';

/** Nothing for a dish or a choice that is on. */
export function describeStock(
  {
    available,
    soldOutUntil,
    priceNeeded,
  }: Pick<MenuItem, 'available' | 'soldOutUntil'> & { priceNeeded?: boolean },
  t: TFunction,
): string | undefined {
  if (available) return undefined;
  if (priceNeeded) return t('menuImport.priceNeeded');
  return soldOutUntil
    ? t('rush.soldOutUntil', { time: formatUpcoming(soldOutUntil, serverNow()) })
    : t('restaurant.unavailable');
}
