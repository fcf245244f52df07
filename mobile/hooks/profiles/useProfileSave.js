import { useToast } from '../../context/ToastContext';
import { useUpdateMeMutation } from '../../services/api/me';

/** The submit handlers of the onboarding and edit forms. `saveProfile` resolves to whether it succeeded. */
export function useProfileSave(form) {
  const showToast = useToast();
  const [updateMe] = useUpdateMeMutation();

  async function saveProfile(changes) {
    const { error } = await updateMe(changes);
    if (error?.code === 'username_taken') {
      form.setError('username', { message: error.message }, { shouldFocus: true });
    } else if (error) {
      showToast(error.message, 'error');
    }
    return !error;
  }

  // The form focuses an invalid text field, which scrolls to it. The corner may be off screen.
  function reportInvalidFields({ username, displayName, home }) {
    if (home && !username && !displayName) {
      showToast((home.label ?? home).message, 'info');
    }
  }

  return { saveProfile, reportInvalidFields };
}
