import type { Order, Page, User } from '@food-delivery/contract';
import { orderAs, type StoredOrder, viewFor } from '@food-delivery/domain';
import { found } from '../../infra/http/found';
import { type PageQuery, toPage } from '../../infra/http/paging';
import type { Services } from '../../infra/services';
import { nameAreaAt } from '../places';
import { partyTo } from './order-party';

/** The one way from a stored order to a reply: the view that this person has of it now. */
export async function showOrder({ db }: Services, order: StoredOrder, user: User): Promise<Order> {
  const view = found(viewFor(order, partyTo(order, user)) ?? undefined);
  const door = view === 'offered' && order.addressSnapshot;
  return Object.assign(orderAs(view, order), { area: door ? await nameAreaAt(db, door) : '' });
}

export async function showOrderPage(
  services: Services,
  rows: StoredOrder[],
  { caller, query }: { caller: User; query: PageQuery },
): Promise<Page<Order>> {
  const { items, nextCursor } = toPage(rows, query);
  const shown = await Promise.all(items.map((order) => showOrder(services, order, caller)));
  return { items: shown, nextCursor };
}
