import { createContext } from 'react';

/** True where endless animations must stop: on a covered screen, or in a paused round. */
export const LoopPauseContext = createContext(false);
