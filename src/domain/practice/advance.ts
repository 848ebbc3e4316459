import type { Cue } from '../cue/signal';
import type { Step } from '../routine/steps';
import { SECOND } from '../time/units';
import type { DueCue } from '../timer/machine';
import { currentStep, nextStep, stepsOf, type Practice } from './practice';

const WARNINGS: { cue: Cue; leftMs: number }[] = [
  { cue: 'warning', leftMs: 10 * SECOND },
  { cue: 'lastWarning', leftMs: 5 * SECOND },
];

/** Each step begins on the exact millisecond that the last one ended, however late this runs. */
export function advance(practice: Practice, at: number): Practice {
  const passedMs = at - practice.at;
  if (practice.phase === 'paused') {
    return { ...practice, at, pausedMs: practice.pausedMs + passedMs };
  }
  if (practice.phase !== 'running') return { ...practice, at };

  const steps = stepsOf(practice);
  const waitedMs = Math.min(passedMs, practice.leadInMs);
  const spentMs = { ...practice.spentMs };
  const next = { ...practice, at, spentMs, leadInMs: practice.leadInMs - waitedMs };
  for (let toSpendMs = passedMs - waitedMs; toSpendMs > 0 && next.phase === 'running';) {
    const usedMs = Math.min(toSpendMs, next.remainingMs);
    spentMs[steps[next.index].kind] += usedMs;
    next.remainingMs -= usedMs;
    toSpendMs -= usedMs;
    if (next.remainingMs > 0) break;
    if (next.index === steps.length - 1) next.phase = 'finished';
    else next.remainingMs = next.lengthMs = steps[++next.index].durationMs;
  }
  return next;
}

const openingCue = (step: Step): Cue => (step.kind === 'rest' ? 'rest' : 'work');

function zeroCue(practice: Practice): Cue {
  const step = currentStep(practice);
  if (practice.leadInMs > 0) return openingCue(step);
  if (step.kind === 'shotDrill') return 'horn';
  const following = nextStep(practice);
  return following ? openingCue(following) : 'finish';
}

export function nextCue(practice: Practice): DueCue | null {
  if (practice.phase !== 'running') return null;
  const toZeroMs = practice.leadInMs || practice.remainingMs;
  const warning = WARNINGS.find(({ leftMs }) => leftMs < toZeroMs);
  return {
    cue: warning?.cue ?? zeroCue(practice),
    at: practice.at + toZeroMs - (warning?.leftMs ?? 0),
  };
}
