import { STEP_MS, type Rates } from './history';

/** About the forearm, across it, and in all. */
export const twist = (rates: Rates): number => Math.abs(rates[1]);
export const swing = (rates: Rates): number => Math.sqrt(rates[0] ** 2 + rates[2] ** 2);
export const speed = (rates: Rates): number =>
  Math.sqrt(rates[0] ** 2 + rates[1] ** 2 + rates[2] ** 2);

/** How the rates differ from `lagMs` before. The slow swing of a walking arm all but vanishes. */
export const changes = (span: Rates[], lagMs: number): Rates[] =>
  span.slice(lagMs / STEP_MS).map((late, index) => {
    const early = span[index];
    return [late[0] - early[0], late[1] - early[1], late[2] - early[2]];
  });

/** Each of these is zero for no items. */
type Summary = <Item>(items: Item[], valueOf: (item: Item) => number) => number;

export const sum: Summary = (items, valueOf) =>
  items.reduce((total, item) => total + valueOf(item), 0);
export const mean: Summary = (items, valueOf) => sum(items, valueOf) / Math.max(1, items.length);
export const rms: Summary = (items, valueOf) => Math.sqrt(mean(items, item => valueOf(item) ** 2));
export const most: Summary = (items, valueOf) =>
  items.reduce((highest, item) => Math.max(highest, valueOf(item)), 0);
export const median: Summary = (items, valueOf) =>
  new Float64Array(items.map(valueOf)).sort()[Math.floor(items.length / 2)] ?? 0;
