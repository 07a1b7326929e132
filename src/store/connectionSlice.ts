import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, offlineWriteCount: 0 },
  reducers: {
    connectionChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    writeFailedOffline(state) {
      state.offlineWriteCount += 1;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectOfflineWriteCount: (state) => state.offlineWriteCount,
  },
});

export const { connectionChanged, writeFailedOffline } = connectionSlice.actions;
export const { selectIsOnline, selectOfflineWriteCount } = connectionSlice.selectors;
