import { useConfirm } from '../context/ConfirmContext';
import { useMutationRunner } from './useMutationRunner';

/**
 * Returns a function that shows a dialog (see useConfirm) and, if the member confirms, runs
 * `startMutation` as useMutationRunner does. It resolves to whether the mutation ran and succeeded.
 */
export function useConfirmedMutation() {
  const confirmAction = useConfirm();
  const runMutation = useMutationRunner();

  return async function confirmMutation({ startMutation, successMessage, ...dialogProps }) {
    if (!(await confirmAction(dialogProps))) {
      return false;
    }
    const { error } = await runMutation(startMutation(), successMessage);
    return !error;
  };
}
