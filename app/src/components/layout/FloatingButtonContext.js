import { createContext } from 'react';

/** Inside the tabs, a reanimated shared value: 0 with the floating button at rest, 1 off screen. */
export const FloatingButtonContext = createContext(null);
