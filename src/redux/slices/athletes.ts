import { createSlice } from '@reduxjs/toolkit';
import type { AppThunk } from '../store';

export const athletesSlice = createSlice({ name: 'athletes', initialState: [], reducers: {} });

export const loadAthletes = (): AppThunk<Promise<void>> => async () => undefined;
