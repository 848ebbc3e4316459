import type { Signal } from '../../domain/cue/signal';

/** Android resource names have no capitals, so `lastWarning` is `last_warning.wav`. */
export const soundFile = (signal: Signal): string =>
  `${signal.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`)}.wav`;
