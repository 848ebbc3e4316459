import { now } from '../clock/clock';

/** Both clocks are read in whole milliseconds, so their gap wobbles by this much. */
const ROUNDING_MS = 2;

/**
 * Maps one stream's wall-clock stamps to the monotonic clock. Samples that arrive in a batch keep
 * their true spacing, and the result never runs backwards or into the future.
 */
export function createSampleClock(): (wallMs: number) => number {
  let wallLeadMs = Date.now() - now();
  let previous = -Infinity;
  return wallMs => {
    const arrival = now();
    const leadNowMs = Date.now() - arrival;
    // When the wall clock is set, samples already on their way still carry the old time.
    const byLeadNow = wallMs - leadNowMs;
    const fitsLeadNow = byLeadNow >= previous && byLeadNow <= arrival + ROUNDING_MS;
    if (fitsLeadNow && Math.abs(leadNowMs - wallLeadMs) > ROUNDING_MS) wallLeadMs = leadNowMs;
    previous = Math.min(arrival, Math.max(previous, wallMs - wallLeadMs));
    return previous;
  };
}
