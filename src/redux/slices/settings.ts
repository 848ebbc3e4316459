import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  withChange,
  type Settings,
} from '../../domain/settings/settings';
import { attempt } from '../../services/notices/retry';
import { storedValue } from '../../services/storage/storedValue';
import type { AppThunk } from '../store';

const storedSettings = storedValue('settings', settingsSchema);

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    changed: (settings, { payload }: PayloadAction<Partial<Settings>>) =>
      withChange(settings, payload),
  },
});

export const loadSettings = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(settingsSlice.actions.changed((await storedSettings.read()) ?? DEFAULT_SETTINGS));
};

export const changeSettings =
  (change: Partial<Settings>): AppThunk =>
  (dispatch, getState) => {
    dispatch(settingsSlice.actions.changed(change));
    void attempt('save the settings', () => storedSettings.write(getState().settings));
  };
