import { useEffect } from 'react';
import { create } from 'zustand';

const useFocused = create(() => ({ fields: 0 }));

export function useTypingMark(isFocused: boolean): void {
  useEffect(() => {
    if (!isFocused) return;
    useFocused.setState(({ fields }) => ({ fields: fields + 1 }));
    return () => useFocused.setState(({ fields }) => ({ fields: fields - 1 }));
  }, [isFocused]);
}

/** Whether a text field has the focus. A browser does not tell of its keyboard, and this stands in. */
export const useIsTyping = () => useFocused(({ fields }) => fields > 0);
