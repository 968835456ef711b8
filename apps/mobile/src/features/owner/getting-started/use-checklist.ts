import { isOrderable } from '@food-delivery/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { dishesOf, menuQuery } from '../../../data/menu';
import { createUserStore } from '../../../data/user-store';
import { useWorkplace } from '../../../data/workplace';

const STEPS = ['menu', 'hours', 'payment', 'staff', 'share'] as const;
export type Step = (typeof STEPS)[number];

const visits = createUserStore<{ seen: string[] }>('checklist', { seen: [] });

/** A menu is a must. The other steps may need no change, so having looked at one is enough. */
export function useChecklist() {
  const { restaurantId } = useWorkplace();
  const menu = useQuery({ ...menuQuery(restaurantId), enabled: useIsFocused() }).data;
  const seen = visits.use((state) => state.seen);
  const keyOf = (step: Step) => `${restaurantId}:${step}`;
  const isDone = (step: Step) =>
    step === 'menu' ? dishesOf(menu).some(isOrderable) : seen.includes(keyOf(step));

  return {
    steps: STEPS.map((step) => ({ step, isDone: isDone(step) })),
    markSeen: (step: Step) =>
      visits.update((state) => ({ seen: [...new Set([...state.seen, keyOf(step)])] })),
  };
}
