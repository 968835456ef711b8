import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { usePendingQuestion } from './confirm';
import { Dialog } from './dialog';

// iOS presents a modal only from the topmost one, so every open sheet holds a host of its own
// and the newest of them shows the dialog.
const useSheetHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Shows what `confirm` asks. Mount one at the root of the app. */
export function DialogHost({ isInSheet = false }: { isInSheet?: boolean }) {
  const id = useId();
  const pending = usePendingQuestion((state) => state.pending);
  const isOnTop = useSheetHosts(({ ids }) => (isInSheet ? ids.at(-1) === id : ids.length === 0));

  useEffect(() => {
    if (!isInSheet) return;
    useSheetHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useSheetHosts.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id, isInSheet]);

  return pending && isOnTop ? <Dialog question={pending} onAnswer={pending.answer} /> : null;
}
