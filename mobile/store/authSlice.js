import { createSlice } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';

/** Never persisted by the store: the token's durable copy is in the device's secure storage. */
export const authSlice = createSlice({
  name: 'auth',
  initialState: { isRehydrated: false, isTokenRead: false, token: null },
  reducers: {
    setToken(state, { payload: token }) {
      state.token = token;
      state.isTokenRead = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(REMEMBER_REHYDRATED, (state) => {
      state.isRehydrated = true;
    });
  },
});

export const { setToken } = authSlice.actions;
