import type { Signal } from '../../domain/cue/signal';

/** Milliseconds on, off, on and so on. Shorter pulses than these are lost in a strap. */
export const VIBRATION_PATTERNS: Record<Signal, number[]> = {
  warning: [200],
  lastWarning: [200, 200, 200],
  work: [700],
  rest: [450, 150, 450],
  horn: [1300],
  finish: [200, 100, 200, 100, 200, 100, 700],
  start: [400],
  stop: [200, 90, 200],
  skip: [120, 65, 120, 65, 120],
};
