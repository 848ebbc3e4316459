import { MINUTE, SECOND } from '../../time/units';

// Digits come in from the right, as on a microwave: 1, 3, 0 is 1:30, and 9, 0 is 90 s.
const MOST_DIGITS = 4;

export function withDigits(typed: string, digits: string): string {
  const longer = (typed + digits).replace(/^0+/, '');
  return longer.length > MOST_DIGITS ? typed : longer;
}

export const typedAsClock = (typed: string): string =>
  typed.padStart(3, '0').replace(/\d\d$/, ':$&');

export const typedMs = (typed: string): number =>
  Number(typed.slice(0, -2)) * MINUTE + Number(typed.slice(-2)) * SECOND;
