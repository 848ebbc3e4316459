import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { eraseDatabase, openDatabase } from '../../db/client';
import { StorageError, type StorageFault } from '../../db/migrate';
import { attempt, withdrawAllRetries } from '../../services/notices/retry';
import { eraseStoredValues } from '../../services/storage/storedValue';
import type { AppThunk } from '../store';
import { loadAthletes } from './athletes';
import { loadDisplays } from './displays';
import { loadDrafts } from './drafts';
import { loadGestures } from './gestures';
import { loadMatch } from './match';
import { loadPractice } from './practice';
import { loadRemote } from './remote';
import { loadRoutines } from './routines';
import { loadSettings } from './settings';
import { loadStopwatch } from './stopwatch';

export type { StorageFault };

export type StorageState =
  { status: 'opening' | 'open' } | { status: 'failed'; fault: StorageFault; detail: string };

const LOADERS = [
  loadRoutines,
  loadDrafts,
  loadGestures,
  loadPractice,
  loadMatch,
  loadAthletes,
  loadStopwatch,
  loadDisplays,
  loadRemote,
];

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { status: 'opening' } as StorageState,
  reducers: { reached: (_, { payload }: PayloadAction<StorageState>) => payload },
});

/** Returns every slice to its first state, which stops the timers and closes the connections. */
export const everythingForgotten = createAction('storage/everythingForgotten');

export const loadStoredData = (): AppThunk<Promise<void>> => async dispatch => {
  const { reached } = storageSlice.actions;
  try {
    await Promise.all([dispatch(loadSettings()), openDatabase()]);
    await Promise.all(LOADERS.map(load => dispatch(load())));
    dispatch(reached({ status: 'open' }));
  } catch (error) {
    const fault = error instanceof StorageError ? error.fault : 'unreadable';
    dispatch(reached({ status: 'failed', fault, detail: (error as Error).message }));
  }
};

export const eraseAllData = (): AppThunk<Promise<unknown>> => dispatch =>
  attempt('erase the data', async () => {
    withdrawAllRetries();
    dispatch(everythingForgotten());
    try {
      await eraseDatabase();
      await eraseStoredValues();
    } finally {
      await dispatch(loadStoredData());
    }
  });
