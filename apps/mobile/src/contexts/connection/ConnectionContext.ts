import { createContext } from 'react';

/** False while the phone has no network, or the server is unreachable or too slow to answer. */
export const ConnectionContext = createContext<boolean | undefined>(undefined);
