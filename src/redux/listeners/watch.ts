import { shallowEqual } from 'react-redux';
import type { AppStore, RootState } from '../store';

export type Stop = () => void;

/** Drives part of the outside world from the store, until it is stopped. */
export type Listener = (store: AppStore) => Stop;

export const stopAll =
  (stops: Stop[]): Stop =>
  () =>
    stops.forEach(stop => stop());

/** Calls `onChange` at once, and again whenever the selection changes (compared shallowly). */
export function watch<Selection>(
  store: AppStore,
  select: (root: RootState) => Selection,
  onChange: (selection: Selection) => void,
): Stop {
  let last = select(store.getState());
  const stop = store.subscribe(() => {
    const selection = select(store.getState());
    if (shallowEqual(selection, last)) return;
    last = selection;
    onChange(selection);
  });
  onChange(last);
  return stop;
}

/** Keeps one piece of work going for the selection, and starts afresh when that changes. */
export function keepGoing<Selection>(
  store: AppStore,
  select: (root: RootState) => Selection | null | false,
  start: (selection: Selection) => Stop,
): Stop {
  let stopWork: Stop | null = null;
  const stopWatching = watch(store, select, selection => {
    stopWork?.();
    stopWork = selection ? start(selection) : null;
  });
  return stopAll([stopWatching, () => stopWork?.()]);
}
