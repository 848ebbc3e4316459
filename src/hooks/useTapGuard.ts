import { useRef } from 'react';
import { now } from '../services/clock/clock';

const DOUBLE_TAP_MS = 500;

/** Wet glass turns one tap into two. Call the result on each tap: it says if this one is meant. */
export function useTapGuard(): () => boolean {
  const lastAt = useRef(-Infinity);
  return function isMeant() {
    const sinceMs = now() - lastAt.current;
    lastAt.current = now();
    return sinceMs >= DOUBLE_TAP_MS;
  };
}
