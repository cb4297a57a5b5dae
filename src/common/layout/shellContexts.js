import {createContext} from 'react';

/** Opens the sliding drawer. It is null where the rail is in sight, or there is none. */
export const OpenDrawerContext = createContext(null);

/** False inside a screen that is kept out of sight. */
export const InSightContext = createContext(true);

/** True under a frame that already keeps clear of the status bar. */
export const BelowStatusBarContext = createContext(false);
