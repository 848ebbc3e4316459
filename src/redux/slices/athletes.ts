import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { listAthletes, putAthlete, removeAthlete } from '../../db/repositories/athletes';
import { byName, type Athlete } from '../../domain/performance/athlete';
import type { AppThunk, RootState } from '../store';

const adapter = createEntityAdapter<Athlete>({ sortComparer: byName });

export const athletesSlice = createSlice({
  name: 'athletes',
  initialState: adapter.getInitialState(),
  reducers: { loaded: adapter.setAll, saved: adapter.setOne, removed: adapter.removeOne },
});

const { loaded, saved, removed } = athletesSlice.actions;
const { selectAll } = adapter.getSelectors((root: RootState) => root.athletes);

export const selectAthlete = (root: RootState, id: string): Athlete | undefined =>
  root.athletes.entities[id];

export const selectTeam = createSelector(selectAll, all => all.filter(each => !each.archived));

export const selectArchived = createSelector(selectAll, all => all.filter(each => each.archived));

export const loadAthletes = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(loaded(await listAthletes()));
};

export const saveAthlete =
  (athlete: Athlete): AppThunk<Promise<void>> =>
  async dispatch => {
    await putAthlete(athlete);
    dispatch(saved(athlete));
  };

export const deleteAthleteAndRecords =
  (id: string): AppThunk<Promise<void>> =>
  async dispatch => {
    await removeAthlete(id);
    dispatch(removed(id));
  };
