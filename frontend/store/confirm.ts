import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  /** Names the action, such as "Delete class". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export const DISCARD: Question = {
  title: 'Discard your changes?',
  message: 'What you have entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

export const useQuestion = create<{ open: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
  open: null,
}));

/** `if (await confirm({ ... })) ...` */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useQuestion.setState({ open: null });
      resolve(yes);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}
