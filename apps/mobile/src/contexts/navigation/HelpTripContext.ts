import { createContext } from 'react';

/** The id of the trip that a screen is about, for Help to name. Without one it names the live ride. */
export const HelpTripContext = createContext<string | undefined>(undefined);
