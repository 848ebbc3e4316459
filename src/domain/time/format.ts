import { HOUR, MINUTE, SECOND } from './units';

/** The finest unit that a clock shows. */
export type Precision = 'seconds' | 'tenths' | 'hundredths';

export const PRECISION_MS: Record<Precision, number> = {
  seconds: SECOND,
  tenths: 100,
  hundredths: 10,
};

const twoDigits = (value: number): string => String(value).padStart(2, '0');

function fraction(ms: number, precision: Precision): string {
  if (precision === 'seconds') return '';
  const units = Math.floor((ms % SECOND) / PRECISION_MS[precision]);
  return `.${precision === 'tenths' ? units : twoDigits(units)}`;
}

/** `1:05.3`. Rounds down, as a stopwatch does. */
export function formatElapsed(ms: number, precision: Precision = 'tenths'): string {
  const whole = Math.max(0, ms);
  const seconds = twoDigits(Math.floor((whole % MINUTE) / SECOND));
  return `${Math.floor(whole / MINUTE)}:${seconds}${fraction(whole, precision)}`;
}

/** `9:59`. Rounds up, so that 0:00 shows only at zero. */
export function formatCountdown(ms: number, precision: Precision = 'seconds'): string {
  const unit = PRECISION_MS[precision];
  return formatElapsed(Math.ceil(ms / unit) * unit, precision);
}

/** `28`, as on a shot clock. */
export const formatSeconds = (ms: number): string => String(Math.max(0, Math.ceil(ms / SECOND)));

/** `1:15`, or `1:30:00` past the hour. */
export function formatDuration(ms: number): string {
  const whole = Math.ceil(ms / SECOND) * SECOND;
  if (whole <= HOUR) return formatCountdown(whole);
  return `${Math.floor(whole / HOUR)}:${formatCountdown(whole % HOUR).padStart(5, '0')}`;
}
