import type { RoutineItem } from '../routine';
import { itemProblems, type RoutineField } from '../validate';
import { toItems, type Row } from './rows';

export type FieldMessages = Partial<Record<RoutineField, string>>;

/** By row key, from the top of the routine down. */
export function rowProblems(rows: Row[]): Map<number, FieldMessages> {
  const keys = new Map<RoutineItem | null, number>();
  const problems = new Map<number, FieldMessages>();
  for (const problem of itemProblems(toItems(rows, (item, key) => keys.set(item, key)))) {
    const key = keys.get(problem.item);
    if (key) problems.set(key, { ...problems.get(key), [problem.field]: problem.message });
  }
  return problems;
}
