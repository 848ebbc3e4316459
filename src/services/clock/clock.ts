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

/** How long ago a time of day was. The only measure that outlives the process; never negative. */
export const msSince = (wallMs: number): number => Math.max(0, Date.now() - wallMs);

/** Returns a function that cancels the call. */
export function callAfter(delayMs: number, call: () => void): () => void {
  const timeout = setTimeout(call, delayMs);
  return () => clearTimeout(timeout);
}

/** Timers stand still with the device, so whatever waits on one must look again on return. */
export function onReturnToApp(call: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => state === 'active' && call());
  return () => subscription.remove();
}
