import { NAME_LENGTH } from '../text/typed';
import { HOUR, MINUTE, SECOND } from '../time/units';

export const INTERVAL_KINDS = ['work', 'rest', 'shotDrill'] as const;
export type IntervalKind = (typeof INTERVAL_KINDS)[number];

export const KIND_NAMES: Record<IntervalKind, string> = {
  work: 'Work',
  rest: 'Rest',
  shotDrill: 'Shot clock',
};

export const ROUTINE_LIMITS = {
  minStepMs: 5 * SECOND,
  maxStepMs: 60 * MINUTE,
  maxRepeats: 50,
  maxTotalMs: 4 * HOUR,
  setDepth: 2,
} as const;

export interface Interval {
  type: 'interval';
  /** One line of any text. When it is empty, the kind's name is shown. */
  label: string;
  kind: IntervalKind;
  /** Whole seconds, like every duration in a routine. */
  durationMs: number;
  repeats: number;
}

export interface IntervalSet {
  type: 'set';
  repeats: number;
  /** 0 for none. The last round is never followed by one. */
  restBetweenMs: number;
  /** Added to the set's work intervals on each round after the first; negative is faster. */
  changePerRoundMs: number;
  items: RoutineItem[];
}

export type RoutineItem = Interval | IntervalSet;

/** What a coach writes. */
export interface RoutineContent {
  name: string;
  items: RoutineItem[];
}

export interface Routine extends RoutineContent {
  id: string;
  createdAt: number;
  updatedAt: number;
}

export const countIntervals = (items: RoutineItem[]): number =>
  items.reduce((sum, item) => sum + (item.type === 'set' ? countIntervals(item.items) : 1), 0);

const COPY_SUFFIX = ' copy';

export const nameOfCopy = (name: string): string =>
  [...name].slice(0, NAME_LENGTH - COPY_SUFFIX.length).join('') + COPY_SUFFIX;
