import { KIND_NAMES, type IntervalKind, type RoutineItem } from './routine';

export interface Round {
  number: number;
  of: number;
}

/** One timed stretch of a routine, once every repeat is unrolled. */
export interface Step {
  label: string;
  kind: IntervalKind;
  durationMs: number;
  /** Measured from the routine's start. */
  startMs: number;
  round: Round;
  /** The rounds of the sets around it, outermost first. */
  setRounds: Round[];
}

export const endOf = (step: Step | undefined): number =>
  step ? step.startMs + step.durationMs : 0;

/** Validate first: an unchecked routine can hold millions of steps. */
export function unroll(items: RoutineItem[]): Step[] {
  const steps: Step[] = [];
  const add = (step: Omit<Step, 'startMs'>): void => {
    steps.push({ ...step, startMs: endOf(steps[steps.length - 1]) });
  };

  function visit(item: RoutineItem, setRounds: Round[], changeMs: number): void {
    for (let number = 1; number <= item.repeats; number++) {
      const round = { number, of: item.repeats };
      if (item.type === 'interval') {
        const { kind } = item;
        const durationMs = item.durationMs + (kind === 'work' ? changeMs : 0);
        add({ label: item.label || KIND_NAMES[kind], kind, durationMs, round, setRounds });
        continue;
      }
      const rounds = [...setRounds, round];
      const roundChangeMs = changeMs + (number - 1) * item.changePerRoundMs;
      item.items.forEach(child => visit(child, rounds, roundChangeMs));
      if (item.restBetweenMs > 0 && number < item.repeats) {
        add({
          label: KIND_NAMES.rest,
          kind: 'rest',
          durationMs: item.restBetweenMs,
          round: { number: 1, of: 1 },
          setRounds: rounds,
        });
      }
    }
  }

  items.forEach(item => visit(item, [], 0));
  return steps;
}

interface Size {
  ms: number;
  workSteps: number;
}

function sizeOf(items: RoutineItem[]): Size {
  const size = { ms: 0, workSteps: 0 };
  for (const item of items) {
    if (item.type === 'interval') {
      size.ms += item.durationMs * item.repeats;
      size.workSteps += item.kind === 'work' ? item.repeats : 0;
      continue;
    }
    const round = sizeOf(item.items);
    const gaps = Math.max(0, item.repeats - 1);
    const changeMs = (item.changePerRoundMs * round.workSteps * item.repeats * gaps) / 2;
    size.ms += round.ms * item.repeats + item.restBetweenMs * gaps + changeMs;
    size.workSteps += round.workSteps * item.repeats;
  }
  return size;
}

/** Found without unrolling, so it is safe on a routine of any size. */
export const totalMs = (items: RoutineItem[]): number => sizeOf(items).ms;
