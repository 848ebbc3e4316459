import { SILENCE_MS, type Frame, type StateFrame } from '../../../src/domain/display/wire';
import { draw } from './draw';
import { faceOf, faceWithoutPhone, type Face } from './face';
import { createPhoneClock } from './phoneClock';

/** Two a second, under the three that can set off a seizure. */
const FLASHES = { duration: 500, iterations: 6, easing: 'steps(2, jump-none)' };

const board = document.querySelector('main') as HTMLElement;
const phoneClock = createPhoneClock();
let last: { frame: StateFrame; heardAt: number } | null = null;
let addresses = '';
let drawn = '';

function take(frame: Frame): void {
  if (frame.type === 'flash') {
    document.body.animate({ backgroundColor: ['white', 'black'] }, FLASHES);
    return;
  }
  last = { frame, heardAt: performance.now() };
  phoneClock.heard(frame.at, last.heardAt);
}

function faceAt(now: number): Face {
  if (!last) return faceWithoutPhone('Waiting for the phone', addresses);
  if (now - last.heardAt > SILENCE_MS) {
    return faceWithoutPhone('No signal from the phone', addresses);
  }
  return faceOf(last.frame, phoneClock.at(now) - last.frame.at);
}

function keepDrawn(): void {
  requestAnimationFrame(keepDrawn);
  const face = faceAt(performance.now());
  const wanted = JSON.stringify([face, innerWidth, innerHeight, document.fonts.status]);
  if (wanted !== drawn) draw(board, face);
  drawn = wanted;
}

// A browser offers the lock only to a page on its own computer, and drops it when the tab is hidden.
const keepAwake = (): void => void navigator.wakeLock?.request('screen').catch(() => undefined);

const frames = new EventSource('/frames');
frames.addEventListener('message', ({ data }) => take(JSON.parse(data)));
frames.addEventListener('addresses', ({ data }) => (addresses = data));
document.addEventListener('click', () => document.documentElement.requestFullscreen());
document.addEventListener('visibilitychange', keepAwake);
keepAwake();
keepDrawn();
