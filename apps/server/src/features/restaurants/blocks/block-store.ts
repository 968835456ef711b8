import type { Insertable } from 'kysely';
import type { Db, Tables } from '../../../infra/db/database';
import { orderRules } from '../../../infra/db/order-rules';
import { prepare } from '../../../infra/db/prepare';
import { type PageQuery, pastCursor, rowsToRead } from '../../../infra/http/paging';

interface BlockKey {
  restaurantId: string;
  customerId: string;
}

const blockByKey = prepare((db, key: BlockKey) =>
  db
    .selectFrom('blocks')
    .select('id')
    .where((row) => row.and(key)),
);

export async function isBlocked(db: Db, key: BlockKey): Promise<boolean> {
  return (await blockByKey.first(db, key)) !== undefined;
}

export function listBlocks(
  db: Db,
  restaurantId: string,
  { customerId, ...page }: PageQuery & { customerId?: string },
) {
  return db
    .selectFrom('blocks')
    .innerJoin('orders', 'orders.id', 'blocks.orderId')
    .select([
      'blocks.id',
      'blocks.customerId',
      'orderId',
      'createdAt',
      'customerName as name',
      'customerPhone as phone',
    ])
    .where((row) =>
      row.and({ 'blocks.restaurantId': restaurantId, 'blocks.customerId': customerId }),
    )
    .where(pastCursor(page, 'blocks', 'createdAt'))
    .orderBy('createdAt', 'desc')
    .orderBy('blocks.id', 'desc')
    .limit(rowsToRead(page))
    .execute();
}

/**
 * The list of blocks shows the order's name and phone, so it must be one that the restaurant can open.
 * The lock keeps its customer from being deleted before the block is stored.
 */
export async function holdCustomerOf(db: Db, order: { restaurantId: string; id: string }) {
  const held = await db
    .selectFrom('orders')
    .select('customerId')
    .where((row) => row.and(order))
    .where(orderRules.isKnownToRestaurant)
    .forShare()
    .executeTakeFirst();
  return held?.customerId;
}

export async function insertBlock(db: Db, block: Insertable<Tables['blocks']>): Promise<void> {
  await db
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(db: Db, key: BlockKey): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((row) => row.and(key))
    .execute();
}
