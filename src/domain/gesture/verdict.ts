import type { Evidence } from './measures';
import type { MissReason } from './missReasons';
import { scoreOf, type Weights } from './score';

export interface Judge {
  /** Why this is no gesture, or null if it is one. */
  faultOf(evidence: Evidence): MissReason | null;
  /** Clear enough to act on with only a glimpse of what the arm does next. */
  isSure(evidence: Evidence): boolean;
}

/** What passes for a still arm at medium sensitivity. */
const STILL = { thresholdRadS: 6, beforeRadS: 0.3, afterRadS: 0.7, offAxis: 0.8 };
const CLIPPED_ALLOWANCE = 1.5;
const SURE_SCORE = 2.5;

/** Limits that no score can make up for. */
export function brokenLimit({ measures }: Evidence): MissReason | null {
  const { offAxis, stirBefore, stirAfter, recentTwist, earlierTwist, busyness } = measures;
  if (offAxis > CLIPPED_ALLOWANCE * STILL.offAxis) return 'offAxis';
  if (Math.max(stirBefore, stirAfter) > 0.55) return 'armMoving';
  // Swimming: the arm never rests, and every stroke has a twist much like this one.
  if (Math.min(recentTwist, earlierTwist) > 0.6 && busyness > 0.2) return 'armMoving';
  return null;
}

/** From an arm at rest, and back to rest, a twist of any shape is meant. */
function isFromStillArm({ measures, peakRadS, thresholdRadS, clipped }: Evidence): boolean {
  const allowance = clipped ? CLIPPED_ALLOWANCE : 1;
  // Whoever needs a low threshold twists slowly and loosely too.
  const looseness = allowance * Math.max(1, STILL.thresholdRadS / thresholdRadS);
  return (
    measures.stirBefore * peakRadS < looseness * STILL.beforeRadS &&
    measures.stirAfter * peakRadS < looseness * STILL.afterRadS &&
    measures.offAxis < allowance * STILL.offAxis
  );
}

function likeliestFault({ measures }: Evidence): MissReason {
  const stir = Math.max(measures.stirBefore, measures.stirAfter);
  // Stirring with next to no swing can only be more twisting.
  if (stir > 0.15 && stir > 2 * measures.armSwing) return 'repeated';
  return measures.offAxis > 0.5 && measures.armSwing > 1.5 * stir ? 'offAxis' : 'armMoving';
}

export function createJudge(weights: Weights): Judge {
  const passes = (evidence: Evidence, leastScore: number): boolean =>
    !brokenLimit(evidence) && (isFromStillArm(evidence) || scoreOf(evidence, weights) > leastScore);
  return {
    faultOf: evidence => (passes(evidence, 0) ? null : likeliestFault(evidence)),
    isSure: evidence => passes(evidence, SURE_SCORE),
  };
}
