import type { IntervalRow, SetRow } from '../../domain/routine/draft/rows';
import { KIND_NAMES } from '../../domain/routine/routine';
import { formatDuration, formatSeconds } from '../../domain/time/format';

export interface RowWords {
  /** What the row's buttons call it. */
  name: string;
  figure: string;
  kind: string;
  detail: string;
}

export const formatChange = (ms: number): string =>
  `${ms < 0 ? '−' : '+'}${formatSeconds(Math.abs(ms))} s`;

export function rowWords(row: IntervalRow | SetRow): RowWords {
  if (row.type === 'interval') {
    const kind = KIND_NAMES[row.kind];
    const name = row.label || kind;
    const count = row.repeats === 1 ? '' : `${row.repeats} × `;
    return { name, kind, figure: count + formatDuration(row.durationMs), detail: name };
  }
  const options = [
    row.restBetweenMs !== 0 && `${formatDuration(row.restBetweenMs)} between`,
    row.changePerRoundMs !== 0 && formatChange(row.changePerRoundMs),
  ];
  const detail = options.filter(Boolean).join(', ') || 'Back to back';
  return { name: 'Set', kind: 'Set', figure: `${row.repeats} ×`, detail };
}
