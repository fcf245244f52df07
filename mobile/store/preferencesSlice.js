import { createSlice } from '@reduxjs/toolkit';

/** Settings of this phone. `theme` is 'system', 'light' or 'dark'; `language` is 'system' or a locale. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'system', language: 'system' },
  reducers: {
    updatePreferences: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
