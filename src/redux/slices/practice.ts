import { nanoid } from '@reduxjs/toolkit';
import { findRoutine } from '../../db/repositories/routines';
import { findUnfinishedSession } from '../../db/repositories/sessions';
import {
  commandFor,
  type PracticeCommand,
  type StartConditions,
} from '../../domain/practice/commands';
import { practiceMachine, resumePractice } from '../../domain/practice/machine';
import { newPractice, type Practice } from '../../domain/practice/practice';
import { msSince, now, wallTimeAt } from '../../services/clock/clock';
import { createLiveTimer, type LiveTimer } from '../liveTimer';
import type { AppThunk, RootState } from '../store';

const conditionsAt = (at: number, root: RootState): StartConditions => ({
  wallMs: wallTimeAt(at),
  leadIn: root.settings.leadIn,
});

export const practiceTimer: LiveTimer<Practice, PracticeCommand> = createLiveTimer('practice', {
  machine: practiceMachine,
  commandFor: (action, practice, root) =>
    commandFor(action, practice, conditionsAt(practice.at, root)),
});

/** Whether the last command finished the practice, so that undoing it would bring it back. */
export function selectCutShort(root: RootState): boolean {
  const at = practiceTimer.lastCommandAt(root);
  return at !== undefined && practiceTimer.selectAt(root, at)?.phase === 'finished';
}

export const startPractice = (): AppThunk => (dispatch, getState) => {
  dispatch(practiceTimer.send({ type: 'start', ...conditionsAt(now(), getState()) }));
};

export const openPractice =
  (routineId: string): AppThunk<Promise<void>> =>
  async dispatch => {
    const stored = await findRoutine(routineId);
    if (!stored) throw new Error('No such routine');
    const routine = { name: stored.name, items: stored.items };
    dispatch(practiceTimer.send({ type: 'end' }));
    dispatch(practiceTimer.open(newPractice({ id: nanoid(), at: now(), routineId, routine })));
  };

export const loadPractice = (): AppThunk<Promise<void>> => async dispatch => {
  const saved = await findUnfinishedSession();
  dispatch(
    practiceTimer.open(saved && resumePractice(saved.practice, msSince(saved.savedAt), now())),
  );
};
