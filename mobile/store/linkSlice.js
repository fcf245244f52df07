import { createSlice } from '@reduxjs/toolkit';

/** The screen that a link or a push asked for. It is persisted, so it survives a restart during sign-in. */
export const linkSlice = createSlice({
  name: 'link',
  initialState: { pendingPath: null },
  reducers: {
    openPath: (state, { payload: path }) => ({ pendingPath: path }),
    clearPendingPath: () => ({ pendingPath: null }),
  },
});

export const { openPath, clearPendingPath } = linkSlice.actions;
