import {
  createFlickDetector,
  type DetectorOptions,
  type FlickEvent,
} from '../../src/domain/gesture/detector';
import { detectorOptionsOf, DEFAULT_GESTURE_PROFILE } from '../../src/domain/gesture/profile';
import type { Judge } from '../../src/domain/gesture/verdict';
import type { Sample } from './recording';

export type Gesture = Pick<Extract<FlickEvent, { type: 'gesture' }>, 'kind' | 'atMs' | 'decidedMs'>;

export const DEFAULT_OPTIONS: DetectorOptions = detectorOptionsOf(DEFAULT_GESTURE_PROFILE);

/** Runs a fresh detector over a recording, whose end counts as the sensor falling silent. */
export function detect(
  samples: Sample[],
  options: Partial<DetectorOptions> = {},
  judge?: Judge,
): Gesture[] {
  const gestures: Gesture[] = [];
  let decidedMs = 0;
  const detector = createFlickDetector(
    { ...DEFAULT_OPTIONS, ...options },
    event => {
      if (event.type === 'gesture') {
        gestures.push({ kind: event.kind, atMs: event.atMs, decidedMs });
      }
    },
    judge,
  );
  for (const sample of samples) {
    decidedMs = sample[0];
    detector.push(sample[0], sample[1], sample[2], sample[3]);
  }
  detector.idleUntil(Infinity);
  return gestures;
}
