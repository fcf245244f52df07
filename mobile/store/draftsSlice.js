import { createSlice } from '@reduxjs/toolkit';
import { clearAccountData } from './accountSlice';

/**
 * Unsent composer values by draft key, each as `{ values, refusal? }`. Local photos are in
 * `values.photos`. `refusal` is `{ label, message, route }` on a draft that the server refused.
 */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    saveDraft(state, { payload: { key, values } }) {
      state[key] = { ...state[key], values };
    },
    restoreRefusedDraft(state, { payload: { item, message } }) {
      const { key, values, route } = item.draft;
      // The member may have started another draft in the same composer.
      const unusedKey = key in state ? `${key}:${item.id}` : key;
      state[unusedKey] = { values, refusal: { label: item.label, message, route } };
    },
    deleteDraft(state, { payload: key }) {
      delete state[key];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clearAccountData, () => ({}));
  },
});

export const { saveDraft, restoreRefusedDraft, deleteDraft } = draftsSlice.actions;

/** Whether `draft`, which may be undefined, has the text or a photo of a listing or a find. */
export function hasPostContent(draft) {
  const { title, description, photos = [] } = draft?.values ?? {};
  return Boolean(title || description) || photos.length > 0;
}
