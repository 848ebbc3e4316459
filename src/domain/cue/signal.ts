/** What a clock announces when a moment comes. */
export const CUES = ['warning', 'lastWarning', 'work', 'rest', 'horn', 'finish'] as const;

/** What tells a coach, without looking, that a flick or a press was taken. */
export const CONFIRMATIONS = ['start', 'stop', 'skip'] as const;

export const SIGNALS = [...CUES, ...CONFIRMATIONS] as const;

export type Cue = (typeof CUES)[number];
export type Confirmation = (typeof CONFIRMATIONS)[number];

/** Each signal has a sound and a vibration of its own. */
export type Signal = Cue | Confirmation;
