import { useToast } from '../context/ToastContext';

/** Returns a function that awaits a mutation, shows its error or `successMessage`, and returns its result. */
export function useMutationRunner() {
  const showToast = useToast();

  return async function runMutation(pendingMutation, successMessage) {
    const result = await pendingMutation;
    if (result.error) {
      showToast(result.error.message, 'error');
    } else if (successMessage) {
      showToast(successMessage);
    }
    return result;
  };
}
