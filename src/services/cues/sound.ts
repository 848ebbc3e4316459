import Sound from 'react-native-sound';
import { SIGNALS, type Signal } from '../../domain/cue/signal';
import { soundFile } from './soundFile';

const MIX_WITH_MUSIC = true;

/** One player a signal, kept for the life of the app. */
const players = new Map<Signal, Sound>();

/** Call at start-up: a sound that is still loading is dropped. */
export function prepareSounds(): void {
  if (players.size > 0) return;
  // Playback ignores the silent switch. Android reads the category while it loads a file.
  Sound.setCategory('Playback', MIX_WITH_MUSIC);
  for (const signal of SIGNALS) {
    players.set(signal, new Sound(soundFile(signal), Sound.MAIN_BUNDLE));
  }
}

export function playSound(signal: Signal): void {
  // A player ignores play() while it sounds, so rewind it first.
  players.get(signal)?.stop().play();
}
