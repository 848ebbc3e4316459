import { finishSounds, openPlayers, played } from 'react-native-sound';
import { SIGNALS } from '../../domain/cue/signal';
import { playSound, prepareSounds } from './sound';

beforeEach(async () => {
  prepareSounds();
  await Promise.resolve();
  finishSounds();
  played.length = 0;
});

test('each signal plays a file of its own, named as Android needs', () => {
  SIGNALS.forEach(playSound);
  expect(new Set(played).size).toBe(SIGNALS.length);
  expect(played.slice(0, 2)).toEqual(['warning', 'last_warning']);
});

test('cues mix with music and ignore the silent switch', () => {
  expect([...openPlayers].map(player => player.category)).toEqual(
    SIGNALS.map(() => ({ name: 'Playback', mixWithOthers: true })),
  );
});

test('a signal that is still sounding starts again', () => {
  playSound('skip');
  playSound('skip');
  expect(played).toEqual(['skip', 'skip']);
});

test('hundreds of cues all sound, and no player leaks', () => {
  for (let cue = 0; cue < 900; cue++) {
    prepareSounds();
    playSound(SIGNALS[cue % SIGNALS.length]);
  }
  expect(played).toHaveLength(900);
  expect(openPlayers.size).toBe(SIGNALS.length);
});
