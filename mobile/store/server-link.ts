import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'serverLink',
  /** `clockOffsetMs` is how far the server's clock was ahead of the phone's when last seen. */
  initialState: { online: true, clockOffsetMs: 0 },
  reducers: {
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    clockOffsetSeen(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
  },
});

export const serverLinkReducer = slice.reducer;
export const { onlineChanged, clockOffsetSeen } = slice.actions;
