import type { Promotion } from '@food-delivery/contract';
import { serverNow } from '../../../data/server-time';

export const hasRunOut = ({ endsAt }: { endsAt: string }) => serverNow() > new Date(endsAt);

export function stateOf(promotion: Promotion) {
  const { active, isPaused, startsAt, maxUses, usedCount } = promotion;
  if (hasRunOut(promotion) || (!active && !isPaused)) return 'ended';
  if (isPaused) return 'paused';
  if (maxUses !== null && usedCount >= maxUses) return 'usedUp';
  return serverNow() < new Date(startsAt) ? 'scheduled' : 'running';
}
