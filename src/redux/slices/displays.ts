import { createSlice } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '../store';

export const displaysSlice = createSlice({ name: 'displays', initialState: [], reducers: {} });

export const selectDisplayCount = (root: RootState): number => root.displays.length;
export const selectConnectedDisplayCount: (root: RootState) => number = () => 0;

export const loadDisplays = (): AppThunk<Promise<void>> => async () => undefined;
