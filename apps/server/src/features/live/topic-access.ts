import { isId, membershipOf, problem, type User } from '@food-delivery/contract';
import { found } from '../../infra/http/found';
import { partyTo } from '../../infra/http/order-party';
import type { Services } from '../../infra/services';
import { findOrder } from '../orders';

export async function assertMayListen({ db }: Services, user: User, topic: string): Promise<void> {
  const [, kind, id = ''] = /^(order|rider|user):(.*)$/.exec(topic) ?? [];
  if (!isId(id)) throw problem('not-found');
  if (kind === 'user' && id !== user.id) throw problem('forbidden');
  if (kind === 'order' && !membershipOf(user, id)) throw problem('staff-only');
  if (kind === 'rider') partyTo(found(await findOrder(db, id)), user);
}
