import { formatDay, parseDay } from './day';
import {
  checkDrill,
  UNTOUCHED_DRILL_FORM,
  type Drill,
  type DrillField,
  type DrillForm,
} from './drill';
import { formatSplits, formatSwimTime, parseSplits, parseSwimTime } from './swimTime';
import type { Checked } from '../text/typed';

export interface PerformanceRecord {
  id: string;
  athleteId: string;
  drill: Drill;
  timeMs: number;
  /** Each counts from the start. */
  splitsMs: number[];
  recordedAt: number;
}

/** A record as it is opened: a new one has no time yet, and perhaps no drill. */
export type RecordDraft = Omit<PerformanceRecord, 'drill' | 'timeMs'> & {
  drill: Drill | null;
  timeMs: number | null;
};

export interface RecordForm extends DrillForm {
  time: string;
  splits: string;
  date: string;
}

export type RecordField = DrillField | 'time' | 'splits' | 'date';

export const recordFormOf = ({ timeMs, splitsMs, recordedAt }: RecordDraft): RecordForm => ({
  ...UNTOUCHED_DRILL_FORM,
  time: timeMs === null ? '' : formatSwimTime(timeMs),
  splits: formatSplits(splitsMs),
  date: formatDay(recordedAt),
});

/** `known` starts with the draft's own drill, if it has one. */
export function checkRecord(
  form: RecordForm,
  draft: RecordDraft,
  known: Drill[],
  nowWallMs: number,
): Checked<PerformanceRecord, RecordField> {
  const drill = checkDrill(form, known);
  const time = parseSwimTime(form.time, drill.value?.distanceM);
  const splits = parseSplits(form.splits, time.value ?? Infinity);
  const date = parseDay(form.date, draft.recordedAt, nowWallMs);
  if (!drill.value || !time.value || !splits.value || date.value === undefined) {
    return {
      problems: {
        ...drill.problems,
        time: time.problem,
        splits: splits.problem,
        date: date.problem,
      },
    };
  }
  return {
    value: {
      ...draft,
      drill: drill.value,
      timeMs: time.value,
      splitsMs: splits.value,
      recordedAt: date.value,
    },
  };
}
