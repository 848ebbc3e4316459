import { noTime, plannedMs, stepsOf, timeLeftMs, type MsByKind, type Practice } from './practice';

export interface SkippedLabel {
  label: string;
  count: number;
  ms: number;
}

export interface PracticeSummary {
  plannedMs: number;
  /** From the first interval to the end, pauses included. */
  actualMs: number;
  plannedByKind: MsByKind;
  actualByKind: MsByKind;
  pausedMs: number;
  skipped: SkippedLabel[];
  /** What was still to come when the practice was ended. */
  unfinishedMs: number;
}

export const actualMs = ({ spentMs, pausedMs }: Pick<Practice, 'spentMs' | 'pausedMs'>): number =>
  spentMs.work + spentMs.rest + spentMs.shotDrill + pausedMs;

export function summarise(practice: Practice): PracticeSummary {
  const steps = stepsOf(practice);
  const plannedByKind = noTime();
  for (const step of steps) plannedByKind[step.kind] += step.durationMs;

  const skipped = new Map<string, SkippedLabel>();
  for (const { index, ms } of practice.skips) {
    const { label } = steps[index];
    const before = skipped.get(label) ?? { count: 0, ms: 0 };
    skipped.set(label, { label, count: before.count + 1, ms: before.ms + ms });
  }

  return {
    plannedMs: plannedMs(practice),
    actualMs: actualMs(practice),
    plannedByKind,
    actualByKind: practice.spentMs,
    pausedMs: practice.pausedMs,
    skipped: [...skipped.values()],
    unfinishedMs: timeLeftMs(practice),
  };
}
