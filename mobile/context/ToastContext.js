import { createContext, use } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast(message, tone)`, where `tone` is 'success' (the default), 'info' or 'error'. */
export const useToast = () => use(ToastContext);
