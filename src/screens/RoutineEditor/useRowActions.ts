import { useEffect, useMemo, useRef, useState } from 'react';
import { insertItems, insertSet, removeRow } from '../../domain/routine/draft/edits';
import { blockAt, toItems, unusedKey, type Row } from '../../domain/routine/draft/rows';
import { BLANK_INTERVAL } from '../../domain/routine/presets';
import { hideNotice, showNotice } from '../../services/notices/toast';
import type { EditRows } from './useDraft';

/** A row's key. As a place to add at, it means before that row, and null means at the end. */
export type Place = number | null;

export type OpenSheet = { type: 'row' | 'presets'; place: Place } | null;

export interface RowActions {
  edit(place: Place, edit: (rows: Row[], index: number) => Row[]): void;
  show(sheet: OpenSheet): void;
  addInterval(place: Place): void;
  addSet(place: Place): void;
  remove(key: number): void;
}

const indexOf = (rows: Row[], place: Place): number =>
  place === null ? rows.length : rows.findIndex(row => row.key === place);

/** The actions never change, so an edit renders only the rows that it touches. */
export function useRowActions(
  rows: Row[],
  editRows: EditRows,
): { actions: RowActions; sheet: OpenSheet } {
  const [sheet, show] = useState<OpenSheet>(null);
  const latest = useRef(rows);
  latest.current = rows;
  // Undo has nowhere to put a row once the list is gone.
  useEffect(() => hideNotice, []);

  const actions = useMemo((): RowActions => {
    const edit: RowActions['edit'] = (place, change) =>
      editRows(current => change(current, indexOf(current, place)));

    function addAndOpen(place: Place, insert: typeof insertSet): void {
      show({ type: 'row', place: unusedKey(latest.current) });
      edit(place, insert);
    }

    function remove(key: number): void {
      const index = indexOf(latest.current, key);
      const items = toItems(blockAt(latest.current, index));
      const putBack = (current: Row[]): Row[] => {
        const restored = insertItems(current, index, items);
        // Later edits may have left its old place too deep for a set.
        return restored === current ? insertItems(current, current.length, items) : restored;
      };
      show(null);
      edit(key, removeRow);
      showNotice(items[0].type === 'set' ? 'Set deleted.' : 'Interval deleted.', {
        label: 'Undo',
        onPress: () => editRows(putBack),
      });
    }

    return {
      edit,
      show,
      remove,
      addSet: place => addAndOpen(place, insertSet),
      addInterval: place =>
        addAndOpen(place, (current, index) => insertItems(current, index, [BLANK_INTERVAL])),
    };
  }, [editRows]);

  return { actions, sheet };
}
