import { ROUTINE_LIMITS } from '../routine/routine';
import { SECOND } from '../time/units';
import type { HandsFreeAction } from '../timer/machine';
import { leadInLength, type LeadIn } from './leadIn';
import { currentStep, isUnderWay, newPractice, nextStep, stepsOf, type Practice } from './practice';

export const ADJUSTMENT_MS = 15 * SECOND;
/** As in a music player: this early in a step, Back means the one before. */
const BACK_TO_PREVIOUS_MS = 3 * SECOND;

export interface StartConditions {
  wallMs: number;
  leadIn: LeadIn;
}

export type PracticeCommand =
  | ({ type: 'start' } & StartConditions)
  | { type: 'adjust'; byMs: number }
  | { type: 'pause' | 'skip' | 'back' | 'resetShot' | 'reset' | 'end' };

function enterStep(practice: Practice, index: number): Practice {
  const { durationMs } = stepsOf(practice)[index];
  const skips = practice.skips.filter(skipped => skipped.index < index);
  return { ...practice, index, lengthMs: durationMs, remainingMs: durationMs, skips };
}

function start(practice: Practice, { wallMs, leadIn }: StartConditions): Practice {
  if (practice.phase === 'paused') return { ...practice, phase: 'running' };
  if (practice.phase !== 'idle') return practice;
  const leadInMs = leadInLength(leadIn, wallMs);
  return { ...practice, phase: 'running', leadInMs, startedAt: wallMs + leadInMs };
}

function pause(practice: Practice): Practice {
  if (practice.phase !== 'running') return practice;
  // A lead-in that went on later would miss the top of its minute.
  if (practice.leadInMs > 0) return { ...practice, phase: 'idle', leadInMs: 0, startedAt: null };
  return { ...practice, phase: 'paused' };
}

function skip(practice: Practice): Practice {
  const { index, leadInMs, remainingMs, startedAt } = practice;
  if (leadInMs > 0 && startedAt !== null) {
    return { ...practice, leadInMs: 0, startedAt: startedAt - leadInMs };
  }
  const skipped = { ...practice, skips: [...practice.skips, { index, ms: remainingMs }] };
  if (nextStep(practice)) return enterStep(skipped, index + 1);
  return isUnderWay(practice) ? { ...skipped, phase: 'finished', remainingMs: 0 } : practice;
}

function back(practice: Practice): Practice {
  const { index, lengthMs, remainingMs } = practice;
  if (lengthMs - remainingMs <= BACK_TO_PREVIOUS_MS && index > 0) {
    return enterStep(practice, index - 1);
  }
  return remainingMs === currentStep(practice).durationMs ? practice : enterStep(practice, index);
}

function adjust(practice: Practice, byMs: number): Practice {
  const changeMs = Math.min(byMs, ROUTINE_LIMITS.maxStepMs - practice.remainingMs);
  const remainingMs = practice.remainingMs + changeMs;
  if (changeMs === 0) return practice;
  if (remainingMs <= 0) return practice.leadInMs > 0 ? practice : skip(practice);
  return { ...practice, remainingMs, lengthMs: practice.lengthMs + changeMs };
}

function end(practice: Practice): Practice {
  if (!isUnderWay(practice)) return practice;
  return practice.leadInMs > 0 ? pause(practice) : { ...practice, phase: 'finished' };
}

export function apply(practice: Practice, command: PracticeCommand): Practice {
  if (practice.phase === 'finished') return practice;
  switch (command.type) {
    case 'start':
      return start(practice, command);
    case 'pause':
      return pause(practice);
    case 'skip':
      return skip(practice);
    case 'back':
      return back(practice);
    case 'adjust':
      return adjust(practice, command.byMs);
    case 'resetShot':
      return currentStep(practice).kind === 'shotDrill'
        ? enterStep(practice, practice.index)
        : practice;
    case 'reset':
      return newPractice(practice);
    case 'end':
      return end(practice);
  }
}

export function commandFor(
  action: HandsFreeAction,
  practice: Practice,
  conditions: StartConditions,
): PracticeCommand {
  if (action === 'resetShot') return { type: 'resetShot' };
  if (action === 'doubleFlick' || action === 'nextInterval') return { type: 'skip' };
  return practice.phase === 'running' ? { type: 'pause' } : { type: 'start', ...conditions };
}
