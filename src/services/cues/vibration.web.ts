import type { Signal } from '../../domain/cue/signal';
import { VIBRATION_PATTERNS } from './vibrationPatterns';

export function vibrate(signal: Signal): void {
  // Safari and Firefox have no vibration.
  navigator.vibrate?.(VIBRATION_PATTERNS[signal]);
}
