import { createSlice } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import { clearAccountData } from './accountSlice';

/**
 * Writes that the server has not confirmed, oldest first; `submitItem` documents their fields.
 * `status` is 'queued' (behind another item), 'sending', or 'waiting' (an attempt failed).
 */
export const offlineQueueSlice = createSlice({
  name: 'offlineQueue',
  initialState: [],
  reducers: {
    addItem(items, { payload: item }) {
      items.push({ ...item, status: 'queued' });
    },
    updateItem: (items, { payload: changes }) =>
      items.map((item) => (item.id === changes.id ? { ...item, ...changes } : item)),
    deferResource: (items, { payload: resourceKey }) =>
      items.map((item) =>
        item.resourceKey === resourceKey ? { ...item, status: 'waiting' } : item,
      ),
    removeItem: (items, { payload: itemId }) => items.filter(({ id }) => id !== itemId),
  },
  extraReducers: (builder) => {
    builder
      .addCase(clearAccountData, () => [])
      // The app may have been killed while an item was sending.
      .addCase(REMEMBER_REHYDRATED, (items) =>
        items.map((item) => ({ ...item, status: 'waiting' })),
      );
  },
});

export const { addItem, updateItem, deferResource, removeItem } = offlineQueueSlice.actions;
