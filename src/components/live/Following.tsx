import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import type { RootState } from '../../redux/store';

interface Timer<State> {
  select(root: RootState): State | null;
}

/** The part of a screen that renders on each command. The frame and the controls around it do not. */
export function Following<State>({
  timer,
  children,
}: {
  timer: Timer<State>;
  children(state: State): ReactNode;
}): ReactNode {
  const state = useAppSelector(timer.select);
  return state === null ? null : children(state);
}

/** Renders its component only when the answer changes. */
export const useTimerFact = <State,>(
  timer: Timer<State>,
  holds: (state: State) => boolean,
): boolean =>
  useAppSelector(root => {
    const state = timer.select(root);
    return state !== null && holds(state);
  });
