import { isId, membershipOf, problem, type User } from '@food-delivery/contract';
import { canRide, mayFollowRider } from '@food-delivery/domain';
import { found } from '../../infra/http/found';
import type { Services } from '../../infra/services';
import { findOrder, partyTo } from '../orders';

export async function assertMayListen({ db }: Services, user: User, topic: string): Promise<void> {
  const [, kind, id = ''] = /^(order|offers|owner|rider|user):(.*)$/.exec(topic) ?? [];
  if (!isId(id)) throw problem('not-found');
  if (kind === 'user' && id !== user.id) throw problem('forbidden');
  if (kind === 'rider' && !mayFollowRider(partyTo(found(await findOrder(db, id)), user)))
    throw problem('forbidden');
  if (kind === 'owner' && !membershipOf(user, id)?.isOwner) throw problem('owner-only');
  if (kind === 'order' || kind === 'offers') {
    const membership = membershipOf(user, id);
    if (!membership) throw problem('staff-only');
    if (kind === 'order' && !membership.isKitchen) throw problem('kitchen-only');
    if (kind === 'offers' && !canRide(membership)) throw problem('forbidden');
  }
}
