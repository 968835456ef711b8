// Each file is all that a release's web app had in its storage. A phone's has the same keys and
// text. They are a record of what devices hold, and are never edited or made again.
import customer from './0.1.0/customer.json';
import kitchen from './0.1.0/kitchen.json';

/** Adobo in the cart, and a checkout of it that got no answer. */
export const CUSTOMER_0_1_0: Record<string, string> = customer;
/** An owner with two new orders, who accepted order 1 and marked it ready with no network. */
export const KITCHEN_0_1_0: Record<string, string> = kitchen;

/** What a device kept under the key that ends with this name. */
export function kept(disk: Record<string, string>, name: string) {
  const [, text = 'null'] = Object.entries(disk).find(([key]) => key.endsWith(name)) ?? [];
  return JSON.parse(text);
}

/** The same text, about the people and things that a test has made, with its cache not yet expired. */
function inThisTown(disk: Record<string, string>, changes: [was: string, is: string][]) {
  const cachedAt = String(kept(disk, 'query-cache').timestamp);
  const all: typeof changes = [...changes, [cachedAt, String(Date.now())]];
  const text = all.reduce((sofar, [was, is]) => sofar.replaceAll(was, is), JSON.stringify(disk));
  return JSON.parse(text) as Record<string, string>;
}

export function customerDisk(
  customer: { id: string; addressId: string },
  shop: { id: string; item: { id: string } },
) {
  const { request } = kept(CUSTOMER_0_1_0, ':cart').inDoubt;
  return inThisTown(CUSTOMER_0_1_0, [
    [kept(CUSTOMER_0_1_0, 'user').id, customer.id],
    [request.addressId, customer.addressId],
    [request.restaurantId, shop.id],
    [request.lines[0].itemId, shop.item.id],
    [request.validUntil, new Date(Date.now() + 10 * 60_000).toISOString()],
  ]);
}

export function kitchenDisk(shop: { id: string; owner: { id: string } }, order: { id: string }) {
  const owner = kept(KITCHEN_0_1_0, 'user');
  return inThisTown(KITCHEN_0_1_0, [
    [owner.id, shop.owner.id],
    [owner.memberships[0].restaurantId, shop.id],
    [kept(KITCHEN_0_1_0, ':commands').pending[0].orderId, order.id],
  ]);
}
