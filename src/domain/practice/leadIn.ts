import { MINUTE, SECOND } from '../time/units';

export const LEAD_INS = ['off', 'countdown', 'onTheTop'] as const;
export type LeadIn = (typeof LEAD_INS)[number];

const COUNTDOWN_MS = 10 * SECOND;
/** Swimmers need this long to get ready; a nearer minute is passed over. */
const SHORTEST_MS = 3 * SECOND;

export function leadInLength(leadIn: LeadIn, wallMs: number): number {
  if (leadIn === 'off') return 0;
  if (leadIn === 'countdown') return COUNTDOWN_MS;
  const toTheTop = MINUTE - (wallMs % MINUTE);
  return toTheTop < SHORTEST_MS ? toTheTop + MINUTE : toTheTop;
}

export const LEAD_IN_NAMES: Record<LeadIn, string> = {
  off: 'Off',
  countdown: `${COUNTDOWN_MS / SECOND} s`,
  onTheTop: 'On the top',
};
