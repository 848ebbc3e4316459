import { SILENCE_MS } from '../../../src/domain/display/wire';

const FRAMES_REMEMBERED = 12;

export interface PhoneClock {
  heard(phoneAt: number, ownAt: number): void;
  at(ownAt: number): number;
}

/** Goes by the quickest of the recent frames, so that a late one never turns the digits back. */
export function createPhoneClock(): PhoneClock {
  let lags: number[] = [];
  return {
    heard(phoneAt, ownAt) {
      const lag = ownAt - phoneAt;
      const sameClock = lag - Math.min(...lags) < SILENCE_MS;
      lags = [lag, ...(sameClock ? lags : [])].slice(0, FRAMES_REMEMBERED);
    },
    at: ownAt => ownAt - Math.min(...lags),
  };
}
