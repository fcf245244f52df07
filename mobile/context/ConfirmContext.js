import { createContext, use } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `confirmAction({ title, message, confirmLabel, cancelLabel, illustration, isCelebration,
 * isDestructive })`, which shows a dialog and resolves to whether the member confirmed.
 * `cancelLabel: null` makes it a notice.
 */
export const useConfirm = () => use(ConfirmContext);
