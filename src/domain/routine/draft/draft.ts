import type { RoutineContent } from '../routine';
import { parseRoutine, type ParseResult } from '../text/parse';
import { printRoutine } from '../text/print';

/** A routine as it stands in the editor, valid or not. */
export interface Draft extends RoutineContent {
  /** What was typed in the text view, which then counts in place of the items. */
  text: string | null;
}

export const BLANK_ROUTINE: RoutineContent = { name: '', items: [] };

export const differsFrom = (saved: RoutineContent, { name, items, text }: Draft): boolean =>
  text === null
    ? name !== saved.name || JSON.stringify(items) !== JSON.stringify(saved.items)
    : text !== printRoutine(saved);

/** What the draft says. A text without a title keeps the name, and one without intervals is empty. */
export function readDraft({ name, items, text }: Draft): ParseResult {
  if (text === null) return { ok: true, routine: { name, items } };
  const result = parseRoutine(text, { mayBeEmpty: true });
  if (!result.ok) return result;
  return { ok: true, routine: { ...result.routine, name: result.routine.name || name } };
}
