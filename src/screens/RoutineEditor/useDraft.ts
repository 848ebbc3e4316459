import { useCallback, useEffect, useMemo, useState } from 'react';
import { BLANK_ROUTINE, differsFrom, type Draft } from '../../domain/routine/draft/draft';
import { toItems, toRows, type Row } from '../../domain/routine/draft/rows';
import type { RoutineContent } from '../../domain/routine/routine';
import { useAppDispatch } from '../../hooks/useStore';
import { keepDraft } from '../../redux/slices/drafts';

export interface Opened {
  id: string;
  /** Null for a new routine. */
  saved: RoutineContent | null;
  /** Edits from before the app was last closed. */
  kept: Draft | undefined;
}

export type EditRows = (edit: (rows: Row[]) => Row[]) => void;

export interface DraftControls {
  draft: Draft;
  rows: Row[];
  edited: boolean;
  editRows: EditRows;
  setName(name: string): void;
  setText(text: string): void;
  replace(routine: RoutineContent): void;
}

export function useDraft({ id, saved, kept }: Opened): DraftControls {
  const dispatch = useAppDispatch();
  const original = saved ?? BLANK_ROUTINE;
  const first = kept ?? { ...original, text: null };
  const [name, setName] = useState(first.name);
  const [rows, editRows] = useState(() => toRows(first.items));
  const [text, setText] = useState(first.text);

  const items = useMemo(() => toItems(rows), [rows]);
  const draft = useMemo(() => ({ name, items, text }), [name, items, text]);
  const edited = useMemo(() => differsFrom(original, draft), [original, draft]);
  useEffect(() => dispatch(keepDraft(id, edited ? draft : null)), [dispatch, id, edited, draft]);

  const replace = useCallback((routine: RoutineContent) => {
    setName(routine.name);
    editRows(toRows(routine.items));
    setText(null);
  }, []);

  return { draft, rows, edited, editRows, setName, setText, replace };
}
