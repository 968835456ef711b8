import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import { orderRules } from '../../infra/db/order-rules';

/** The unfinished business of a person, as customer or rider, and of the restaurants they own. */
export function listUnsettledOrders(db: Db, userId: string, restaurantIds: string[]) {
  return db
    .selectFrom('orders')
    .select(['restaurantId', 'customerId', 'closedAt'])
    .where(
      sql<boolean>`(customer_id = ${userId} or rider_id = ${userId} or restaurant_id = any(${restaurantIds}))`,
    )
    .where((row) =>
      row.or([
        row('closedAt', 'is', null),
        row('refundStatus', '=', 'due'),
        row('refundDecision', '=', 'undecided'),
      ]),
    )
    .execute();
}

const linesWithoutNotes = sql<string>`(
  select jsonb_agg(line || '{"note": ""}' order by position)
  from jsonb_array_elements(lines) with ordinality as listed (line, position)
)`;

const reportsUnsignedBy = (userId: string) => sql<string>`(
  select jsonb_agg(case when report ->> 'riderId' = ${userId}
    then report || '{"riderId": null, "riderName": ""}' else report end order by position)
  from jsonb_array_elements(road_reports) with ordinality as listed (report, position)
)`;

/** Keeps every amount. The version rises so that boards drop their copies. */
export async function anonymiseOrders(
  db: Db,
  userId: string,
  restaurantIds: string[],
): Promise<void> {
  const update = db.updateTable('orders').set((row) => ({ version: row('version', '+', 1) }));
  await update
    .set({ customerId: null, customerName: '', customerPhone: '', addressSnapshot: null })
    .set({ distanceKm: 0, note: '', lines: linesWithoutNotes })
    .set({ idDiscount: sql`id_discount || '{"name": "", "number": ""}'` })
    .set({ rating: sql`rating || '{"comment": ""}'` })
    // A restaurant's own words may name the customer too.
    .set({ rejectReason: '', cancelNote: '', voidReason: '' })
    .where('customerId', '=', userId)
    .execute();
  await update
    .set({ riderId: null, riderName: '', cancelNote: '', voidReason: '' })
    .where('riderId', '=', userId)
    .execute();
  await update
    .set({ roadReports: reportsUnsignedBy(userId) })
    .where(orderRules.hasRoadReports)
    .where(sql<boolean>`road_reports @> ${JSON.stringify([{ riderId: userId }])}::jsonb`)
    .execute();
  // A small restaurant's phone and address are often its owner's own.
  await update
    .set({
      restaurantSnapshot: sql`restaurant_snapshot || '{"phone": "", "addressLine": "", "lat": 0, "lng": 0}'`,
    })
    .where('restaurantId', '=', sql<string>`any(${restaurantIds})`)
    .execute();
}
