import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { listRoutines, type RoutineHeading } from '../../db/repositories/routines';
import type { AppThunk, RootState } from '../store';

export const routinesSlice = createSlice({
  name: 'routines',
  initialState: [] as RoutineHeading[],
  reducers: {
    loaded: (_, { payload }: PayloadAction<RoutineHeading[]>) => payload,
  },
});

/** Most recently changed first. */
export const selectRoutines = (root: RootState): RoutineHeading[] => root.routines;

export const loadRoutines = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(routinesSlice.actions.loaded(await listRoutines()));
};
