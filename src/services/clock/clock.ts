import { AppState } from 'react-native';

/** Below this, a gap between the two clocks is rounding, not sleep. */
const SHORTEST_SLEEP_MS = 50;

let sleptMs = 0;
/** The wall clock's lead over the monotonic one; kept only while the app is out of sight. */
let wallLeadMs: number | null = null;

const measureWallLead = (): number => Date.now() - performance.now();

// performance.now() stands still while the device sleeps, and only the wall clock shows how long.
function countSleep(): void {
  if (wallLeadMs === null) return;
  const gapMs = measureWallLead() - wallLeadMs;
  if (Math.abs(gapMs) < SHORTEST_SLEEP_MS) return;
  sleptMs += Math.max(0, gapMs);
  wallLeadMs += gapMs;
}

AppState.addEventListener('change', state => {
  countSleep();
  wallLeadMs = state === 'active' ? null : measureWallLead();
});

/** Whole monotonic milliseconds, device sleep included. Every stamp in the app is on this clock. */
export function now(): number {
  countSleep();
  return Math.floor(performance.now() + sleptMs);
}

/** The time of day, in epoch milliseconds, at a moment on the monotonic clock. */
export const wallTimeAt = (at: number): number => Date.now() - (now() - at);
