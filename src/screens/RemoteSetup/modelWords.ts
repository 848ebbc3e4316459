import type { RemoteModel } from '../../domain/remote/button';

export const MODEL_WORDS: Record<RemoteModel, { name: string; toWake: string; limit?: string }> = {
  itag: {
    name: 'iTag key finder',
    toWake: 'Hold its button until it beeps to switch it on. It has no long press.',
    limit: 'An iTag has no long press: holding it switches it off.',
  },
  shelly: {
    name: 'Shelly BLU button',
    toWake: 'Press it once to be found. Its encryption must be off.',
    limit:
      'A Shelly is heard only while the screen is on, up to 0.8 s after the press. The phone cannot tell when it is out of range.',
  },
  nordic: {
    name: 'Press-and-release button',
    toWake: 'Any button with Nordic’s LED Button Service. Switch it on.',
  },
};
