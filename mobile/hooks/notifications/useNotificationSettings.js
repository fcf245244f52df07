import { useState } from 'react';
import { useUpdateMeMutation } from '../../services/api/me';
import { useMe } from '../useMe';
import { useMutationRunner } from '../useMutationRunner';

/** Applies each change optimistically, and reverts it if the request fails. */
export function useNotificationSettings() {
  const me = useMe();
  const runMutation = useMutationRunner();
  const [updateMe] = useUpdateMeMutation();
  const [localChanges, setLocalChanges] = useState({});
  const settings = { ...me, ...localChanges };

  async function updateSettings(changes) {
    setLocalChanges({ ...localChanges, ...changes });
    const { error } = await runMutation(updateMe(changes));
    if (error) {
      setLocalChanges({});
    }
  }

  function setCategoryEnabled(category, isEnabled) {
    const otherCategories = settings.mutedCategories.filter((other) => other !== category);
    updateSettings({
      mutedCategories: isEnabled ? otherCategories : [...otherCategories, category],
    });
  }

  return { settings, updateSettings, setCategoryEnabled };
}
