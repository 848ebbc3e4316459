import { useEffect, useReducer } from 'react';
import { callAfter, now, onReturnToApp } from '../services/clock/clock';

/** A clock's value at one moment, and which way it is going. */
export interface Reading {
  at: number;
  ms: number;
  rate: -1 | 0 | 1;
}

/**
 * The value now. Renders its component again just as the value crosses each multiple of `unitMs`,
 * so call it in the smallest component that shows the value.
 */
export function useRunningMs({ at, ms, rate }: Reading, unitMs: number): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  const renderedAt = now();
  const value = Math.max(0, ms + rate * Math.max(0, renderedAt - at));

  useEffect(() => {
    if (rate === 0 || (rate < 0 && value === 0)) return;
    const toCrossingMs = rate < 0 ? value % unitMs || unitMs : unitMs - (value % unitMs);
    return callAfter(Math.max(renderedAt, at) + toCrossingMs - now(), tick);
  });
  useEffect(() => onReturnToApp(tick), []);

  return value;
}
