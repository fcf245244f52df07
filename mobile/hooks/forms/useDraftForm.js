import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { deleteDraft, saveDraft } from '../../store/draftsSlice';
import { useSchemaForm } from './useSchemaForm';

/** A `useSchemaForm` that starts from the draft stored under `draftKey` and saves every change to it. */
export function useDraftForm(schema, defaultValues, draftKey) {
  const store = useStore();
  const [restoredDraft, setRestoredDraft] = useState(() => store.getState().drafts[draftKey]);
  const form = useSchemaForm(schema, { ...defaultValues, ...restoredDraft?.values });

  // Copied, because the store freezes what it is given and the form mutates its own values.
  const getDraftValues = () => structuredClone(form.getValues());

  const storeValues = useEffectEvent((values) => {
    // An emptied form is not a draft: sign-out would warn about it as unsent.
    const isUnchanged = JSON.stringify(values) === JSON.stringify(defaultValues);
    store.dispatch(
      isUnchanged
        ? deleteDraft(draftKey)
        : saveDraft({ key: draftKey, values: structuredClone(values) }),
    );
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name: changedField, values }) {
          if (changedField) {
            storeValues(values);
          }
        },
      }),
    [form],
  );

  function discardDraft() {
    form.reset(defaultValues);
    store.dispatch(deleteDraft(draftKey));
    setRestoredDraft(undefined);
  }

  return { form, restoredDraft, getDraftValues, discardDraft };
}
