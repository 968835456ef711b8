import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingQuestion extends Question {
  answer: (isConfirmed: boolean) => void;
}

export const usePendingQuestion = create<{ pending?: PendingQuestion }>(() => ({}));

/** Asks in a dialog. Dismissing it, or asking something else meanwhile, answers no. */
export function confirm(question: Question): Promise<boolean> {
  usePendingQuestion.getState().pending?.answer(false);

  return new Promise((resolve) => {
    function answer(isConfirmed: boolean) {
      usePendingQuestion.setState({ pending: undefined });
      resolve(isConfirmed);
    }
    usePendingQuestion.setState({ pending: { ...question, answer } });
  });
}
