import type { ReactElement } from 'react';
import { useAsk } from './useAsk';

/** `mayDiscard` asks before a form with changes is closed. */
export function useDiscardQuestion(changed: boolean): {
  mayDiscard(): Promise<boolean>;
  dialog: ReactElement | null;
} {
  const { ask, dialog } = useAsk();
  async function mayDiscard(): Promise<boolean> {
    if (!changed) return true;
    const answer = await ask({
      title: 'Discard your changes?',
      choices: [{ answer: 'discard', label: 'Discard', look: 'danger' }],
      cancelLabel: 'Keep editing',
    });
    return answer !== null;
  }
  return { mayDiscard, dialog };
}
