import type { Signal } from '../domain/cue/signal';
import type { Settings } from '../domain/settings/settings';
import { playSound } from '../services/cues/sound';
import { vibrate } from '../services/cues/vibration';

/** The horn and the tones that confirm a command are rules of play, so no setting mutes them. */
const BEEPS: Signal[] = ['warning', 'lastWarning', 'work', 'rest', 'finish'];

export function announce(signal: Signal, settings: Settings): void {
  if (settings.beep || !BEEPS.includes(signal)) playSound(signal);
  if (settings.vibrate) vibrate(signal);
}
