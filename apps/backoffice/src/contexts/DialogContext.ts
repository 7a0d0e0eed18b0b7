import { createContext } from 'react';

/** Closes the dialog that a component is in. */
export const CloseDialogContext = createContext<(() => void) | null>(null);
