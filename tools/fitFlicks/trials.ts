import type { Gesture } from '../replay/detect';
import type { Sample } from '../replay/recording';
import { lengthMsOf, type Recording } from './life';
import { modelGesture, type GestureShape } from './models/flicks';
import { clipped, played, sampled, together, type Dice, type Motion } from './models/motion';

export const PEAK_MS = 6500;
const LENGTH_MS = 8700;
const NEAR_MS = 250;

/** A kind of gesture, laid over a real recording. */
export interface Condition {
  activity: 'standing' | 'sitting' | 'walking' | 'stairs';
  style: GestureShape['style'] | ((peakRadS: number) => Motion);
  flicks: number;
  /** The share of trials with an earlier try shortly before. */
  retries?: number;
  sensorLimitRadS?: number;
}

export function* trialsOf(
  dice: Dice,
  life: Recording[],
  { activity, style, flicks, retries = 0, sensorLimitRadS = Infinity }: Condition,
  thresholdRadS: number,
  count: number,
): Generator<Sample[]> {
  const backgrounds = life.filter(one => one.activity === activity && lengthMsOf(one) > LENGTH_MS);
  if (backgrounds.length === 0) throw new Error(`There is no recording of ${activity}`);
  const gesture = (peakMs: number, peakRadS: number): Motion =>
    typeof style === 'function'
      ? style(peakRadS)
      : modelGesture(dice, { style, flicks, peakMs, peakRadS });

  for (let trial = 0; trial < count; trial++) {
    const background = dice.oneOf(backgrounds);
    const motions = [
      played(background.samples, dice.between(0, lengthMsOf(background) - LENGTH_MS)),
      gesture(PEAK_MS, thresholdRadS * dice.between(1.2, style === 'crisp' ? 2.6 : 2)),
    ];
    if (dice.chance(retries)) {
      const earlierMs = PEAK_MS - 500 * flicks - dice.between(700, 3000);
      motions.push(gesture(earlierMs, thresholdRadS * dice.between(0.6, 1.5)));
    }
    // The rates of the recordings, so that the rate itself is no evidence.
    const stepMs = dice.oneOf([20, 40, 50]);
    yield sampled(clipped(together(...motions), sensorLimitRadS), LENGTH_MS, () => stepMs);
  }
}

export function isHit(gestures: Gesture[], { flicks, retries }: Condition): boolean {
  const found = retries ? gestures.slice(-1) : gestures;
  return (
    found.length === 1 &&
    found[0].kind === (flicks === 1 ? 'single' : 'double') &&
    Math.abs(found[0].atMs - PEAK_MS) <= NEAR_MS
  );
}
