import { createSlice } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '../store';

export type RemoteStatus = 'none' | 'connecting' | 'connected' | 'lost';

export const remoteSlice = createSlice({
  name: 'remote',
  initialState: { status: 'none' as RemoteStatus },
  reducers: {},
});

export const selectRemoteStatus = (root: RootState): RemoteStatus => root.remote.status;

export const loadRemote = (): AppThunk<Promise<void>> => async () => undefined;
