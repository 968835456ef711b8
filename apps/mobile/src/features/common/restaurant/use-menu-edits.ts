import {
  type AvailabilityInput,
  type Menu,
  type MenuCategory,
  type MenuItem,
  withAvailability,
} from '@food-delivery/contract';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { menuQuery } from '../../../data/menu';
import { queryClient } from '../../../data/query-client';
import { toastError } from '../../../shell/toast-error';

interface QuickEdit {
  show: (categories: MenuCategory[]) => MenuCategory[];
  send: () => Promise<unknown>;
}

export function moved<Item>(items: Item[], from: number, step: number): Item[] {
  const rest = items.filter((_, index) => index !== from);
  return [
    ...rest.slice(0, from + step),
    ...items.slice(from, from + 1),
    ...rest.slice(from + step),
  ];
}

const idsOf = (things: { id: string }[]) => ({ ids: things.map(({ id }) => id) });

/** Edits that show at once, go to the server in order, and are taken back if it refuses. */
export function useMenuEdits(restaurantId: string) {
  const { queryKey } = menuQuery(restaurantId);
  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id: restaurantId },
    mutationFn: ({ send }: QuickEdit) => send(),
    async onMutate({ show }): Promise<Menu | undefined> {
      await queryClient.cancelQueries({ queryKey });
      const before = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(
        queryKey,
        before && { ...before, categories: show(before.categories) },
      );
      return before;
    },
    onError(error, _edit, before) {
      queryClient.setQueryData(queryKey, before);
      toastError(error);
    },
    // What was shown ahead, or taken back, is a guess until the last edit has had its answer.
    onSettled() {
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1)
        void queryClient.invalidateQueries({ queryKey });
    },
  });

  return {
    setAvailability: ({ id: itemId }: MenuItem, body: AvailabilityInput) =>
      mutate({
        show: (all) =>
          withAvailability(all, { itemId, choiceId: body.choiceId }, { available: body.available }),
        send: () => api.setItemAvailability({ params: { restaurantId, itemId }, body }),
      }),
    sortCategories: (categories: MenuCategory[]) =>
      mutate({
        show: () => categories,
        send: () => api.sortCategories({ params: { restaurantId }, body: idsOf(categories) }),
      }),
    sortItems: (categoryId: string, items: MenuItem[]) =>
      mutate({
        show: (all) =>
          all.map((category) => (category.id === categoryId ? { ...category, items } : category)),
        send: () => api.sortItems({ params: { restaurantId, categoryId }, body: idsOf(items) }),
      }),
  };
}
