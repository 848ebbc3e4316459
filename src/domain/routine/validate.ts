import { parseName } from '../text/typed';
import { formatDuration } from '../time/format';
import {
  ROUTINE_LIMITS as LIMITS,
  type Interval,
  type IntervalSet,
  type RoutineContent,
  type RoutineItem,
} from './routine';
import { totalMs } from './steps';

export type RoutineField =
  'name' | 'items' | 'total' | 'repeats' | 'durationMs' | 'restBetweenMs' | 'changePerRoundMs';

export interface RoutineProblem {
  /** The very object that was passed in; null when the routine as a whole is at fault. */
  item: RoutineItem | null;
  field: RoutineField;
  message: string;
}

const STEP_RANGE = 'from 5 s to 60 min';
export const NO_INTERVALS = 'Add at least one interval.';

const fitsStep = (ms: number): boolean => ms >= LIMITS.minStepMs && ms <= LIMITS.maxStepMs;

const fitsRepeats = (repeats: number): boolean =>
  Number.isInteger(repeats) && repeats >= 1 && repeats <= LIMITS.maxRepeats;

export const nameProblem = (name: string): string | null =>
  parseName(name, 'routine').problem ?? null;

/** The innermost set whose change each round takes this interval out of range. */
function overrunningSet(interval: Interval, around: IntervalSet[]): IntervalSet | null {
  let shortest = interval.durationMs;
  let longest = interval.durationMs;
  for (const set of [...around].reverse()) {
    const lastChangeMs = fitsRepeats(set.repeats) ? set.changePerRoundMs * (set.repeats - 1) : 0;
    shortest += Math.min(0, lastChangeMs);
    longest += Math.max(0, lastChangeMs);
    if (!fitsStep(shortest) || !fitsStep(longest)) return set;
  }
  return null;
}

export function itemProblems(items: RoutineItem[]): RoutineProblem[] {
  const problems: RoutineProblem[] = [];
  const overrunning = new Set<IntervalSet>();
  const report = (item: RoutineItem | null, field: RoutineField, message: string): void => {
    problems.push({ item, field, message });
  };

  function checkInterval(interval: Interval, around: IntervalSet[]): void {
    if (!fitsStep(interval.durationMs)) {
      return report(interval, 'durationMs', `An interval lasts ${STEP_RANGE}.`);
    }
    const set = interval.kind === 'work' ? overrunningSet(interval, around) : null;
    if (!set || overrunning.has(set)) return;
    overrunning.add(set);
    const limit = set.changePerRoundMs < 0 ? 'below 5 s' : 'past 60 min';
    const length = formatDuration(interval.durationMs);
    report(set, 'changePerRoundMs', `The change each round takes the ${length} interval ${limit}.`);
  }

  function check(item: RoutineItem, around: IntervalSet[]): void {
    if (!fitsRepeats(item.repeats)) {
      report(item, 'repeats', `Repeats run from 1 to ${LIMITS.maxRepeats}.`);
    }
    if (item.type === 'interval') return checkInterval(item, around);
    if (around.length >= LIMITS.setDepth) {
      return report(item, 'items', 'Sets go only two levels deep.');
    }
    if (item.items.length === 0) report(item, 'items', 'A set needs at least one interval.');
    if (item.restBetweenMs !== 0 && !fitsStep(item.restBetweenMs)) {
      report(item, 'restBetweenMs', `The rest between rounds lasts ${STEP_RANGE}.`);
    }
    item.items.forEach(child => check(child, [...around, item]));
  }

  items.forEach(item => check(item, []));
  if (items.length === 0) report(null, 'items', NO_INTERVALS);
  if (problems.length === 0 && totalMs(items) > LIMITS.maxTotalMs) {
    report(null, 'total', `The routine lasts ${formatDuration(totalMs(items))}; the most is 4 h.`);
  }
  return problems;
}

export function routineProblems({ name, items }: RoutineContent): RoutineProblem[] {
  const message = nameProblem(name);
  const ofName: RoutineProblem[] = message ? [{ item: null, field: 'name', message }] : [];
  return [...ofName, ...itemProblems(items)];
}
