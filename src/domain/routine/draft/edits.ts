import { ROUTINE_LIMITS, type RoutineItem } from '../routine';
import {
  blockAt,
  blockEnd,
  depthsOf,
  toItems,
  toRows,
  unusedKey,
  type IntervalRow,
  type Row,
  type SetRow,
} from './rows';

// Every edit returns the very rows that it was given when it cannot be made.

export type RowChange = Partial<Omit<IntervalRow, 'type' | 'key'> & Omit<SetRow, 'type' | 'key'>>;

const NEW_SET = { type: 'set', repeats: 2, restBetweenMs: 0, changePerRoundMs: 0 } as const;

const inserted = (rows: Row[], index: number, block: Row[]): Row[] => [
  ...rows.slice(0, index),
  ...block,
  ...rows.slice(index),
];

const fitsDepth = (rows: Row[]): boolean =>
  depthsOf(rows).every((depth, at) => rows[at].type !== 'set' || depth < ROUTINE_LIMITS.setDepth);

const ifItFits = (edited: Row[], rows: Row[]): Row[] => (fitsDepth(edited) ? edited : rows);

export const insertItems = (rows: Row[], index: number, items: RoutineItem[]): Row[] =>
  ifItFits(inserted(rows, index, toRows(items, unusedKey(rows))), rows);

export const insertSet = (rows: Row[], index: number): Row[] =>
  insertItems(rows, index, [{ ...NEW_SET, items: [] }]);

export const changeRow = (rows: Row[], index: number, change: RowChange): Row[] =>
  rows.map((row, at) => (at === index ? { ...row, ...change } : row));

export const removeRow = (rows: Row[], index: number): Row[] => [
  ...rows.slice(0, index),
  ...rows.slice(blockEnd(rows, index)),
];

export const duplicateRow = (rows: Row[], index: number): Row[] =>
  insertItems(rows, blockEnd(rows, index), toItems(blockAt(rows, index)));

export function wrapInSet(rows: Row[], index: number): Row[] {
  const key = unusedKey(rows);
  const closed = inserted(rows, blockEnd(rows, index), [{ type: 'end', key: key + 1 }]);
  return ifItFits(inserted(closed, index, [{ ...NEW_SET, key }]), rows);
}

/** Takes a set away and leaves its items in place. */
export function ungroup(rows: Row[], index: number): Row[] {
  const closeAt = blockEnd(rows, index) - 1;
  return rows.filter((_, at) => at !== index && at !== closeAt);
}

/** `place` counts among the rows that stay. */
const placed = (rows: Row[], index: number, place: number): Row[] =>
  inserted(removeRow(rows, index), place, blockAt(rows, index));

/** One row up (-1) or down (1); a set passes over the places where it would lie too deep. */
export function nudgeRow(rows: Row[], index: number, direction: -1 | 1): Row[] {
  const lastPlace = rows.length - blockAt(rows, index).length;
  for (let place = index + direction; place >= 0 && place <= lastPlace; place += direction) {
    const moved = placed(rows, index, place);
    if (fitsDepth(moved)) return moved;
  }
  return rows;
}

/** The row at `from` was dropped at `to`. A set's opening row brings the whole set along. */
export function dropRow(rows: Row[], from: number, to: number): Row[] {
  const end = blockEnd(rows, from);
  if (rows[from].type === 'end' || (to >= from && to < end)) return rows;
  return ifItFits(placed(rows, from, to < from ? to : to - (end - from) + 1), rows);
}
