import { sql } from 'kysely';

const isSale = sql<boolean>`(status = 'delivered' and voided_at is null)`;
const needsDecision = sql<boolean>`(refund_decision = 'undecided' or (has_stray_cash and money_outcome is null))`;
const hasRoadReports = sql<boolean>`road_reports <> '[]'`;

/**
 * The SQL twin of each domain rule of the same name, for a query on `orders`. A test holds each pair
 * to the same answers. They are written as their partial indexes are, so that PostgreSQL uses those.
 */
export const orderRules = {
  isKnownToRestaurant: sql<boolean>`(submitted_at is not null or claimed_at is not null)`,
  isOnBoard: sql<boolean>`(submitted_at is not null or claim is not null)`,
  isOnOffer: sql<boolean>`(status = 'ready' and fulfilment = 'delivery' and rider_id is null)`,
  isSale,
  lacksReceipt: sql<boolean>`(${isSale} and not receipt_issued)`,
  needsDecision,
  hasRoadReports,
  isUnsettled: sql<boolean>`(refund_status = 'due' or ${needsDecision} or (closed_at is not null and balance > 0) or ${hasRoadReports})`,
};
