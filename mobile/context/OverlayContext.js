import { createContext } from 'react';

/** The state setter for the number of open dialogs and sheets. */
export const OverlayContext = createContext(null);
