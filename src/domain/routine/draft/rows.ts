import type { Interval, IntervalSet, RoutineItem } from '../routine';

/**
 * The editor's view of a routine: one flat list in which a set is an opening row, its items and a
 * closing row. Moving a row past one of those two takes it into or out of the set.
 */
export type Row = IntervalRow | SetRow | EndRow;
export type IntervalRow = Interval & { key: number };
export type SetRow = Omit<IntervalSet, 'items'> & { key: number };
export interface EndRow {
  type: 'end';
  key: number;
}

export function toRows(items: RoutineItem[], firstKey = 1): Row[] {
  const rows: Row[] = [];
  const nextKey = (): number => firstKey + rows.length;
  function add(item: RoutineItem): void {
    if (item.type === 'interval') {
      rows.push({ ...item, key: nextKey() });
      return;
    }
    const { items: inside, ...set } = item;
    rows.push({ ...set, key: nextKey() });
    inside.forEach(add);
    rows.push({ type: 'end', key: nextKey() });
  }
  items.forEach(add);
  return rows;
}

/** `onItem` hears which row each item came from. */
export function toItems(
  rows: Row[],
  onItem?: (item: RoutineItem, key: number) => void,
): RoutineItem[] {
  const open: RoutineItem[][] = [[]];
  for (const row of rows) {
    if (row.type === 'end') {
      open.pop();
      continue;
    }
    const { key, ...fields } = row;
    const item: RoutineItem = fields.type === 'set' ? { ...fields, items: [] } : fields;
    open[open.length - 1].push(item);
    if (item.type === 'set') open.push(item.items);
    onItem?.(item, key);
  }
  return open[0];
}

/** How many sets are around each row. A set's own two rows lie outside it. */
export function depthsOf(rows: Row[]): number[] {
  let depth = 0;
  return rows.map(({ type }) => (type === 'set' ? depth++ : type === 'end' ? --depth : depth));
}

/** The index after the interval, or the whole set, that starts at `index`. */
export function blockEnd(rows: Row[], index: number): number {
  let open = 0;
  let at = index;
  do {
    const { type } = rows[at++];
    open += type === 'set' ? 1 : type === 'end' ? -1 : 0;
  } while (open > 0);
  return at;
}

export const blockAt = (rows: Row[], index: number): Row[] =>
  rows.slice(index, blockEnd(rows, index));

export const unusedKey = (rows: Row[]): number =>
  rows.reduce((highest, { key }) => Math.max(highest, key), 0) + 1;
