import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { deleteDraft, saveDraft } from '../store/draftsSlice';
import { useSchemaForm } from './useSchemaForm';

/** A `useSchemaForm` that starts from the draft stored under `draftKey` and saves every change to it. */
export function useDraftForm(schema, defaultValues, draftKey) {
  const store = useStore();
  const [restoredDraft, setRestoredDraft] = useState(() => store.getState().drafts[draftKey]);
  const form = useSchemaForm(schema, { ...defaultValues, ...restoredDraft?.values });

  // Copied, because the store freezes what it is given and the form mutates its own values.
  const getDraftValues = () => structuredClone(form.getValues());

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name: changedField, values }) {
          if (changedField) {
            store.dispatch(saveDraft({ key: draftKey, values: structuredClone(values) }));
          }
        },
      }),
    [form, store, draftKey],
  );

  function discardDraft() {
    form.reset(defaultValues);
    store.dispatch(deleteDraft(draftKey));
    setRestoredDraft(undefined);
  }

  return { form, restoredDraft, getDraftValues, discardDraft };
}
