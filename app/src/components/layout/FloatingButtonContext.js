import { createContext } from 'react';

/** Inside the tabs, a reanimated shared value: true while the floating button is moved aside. */
export const FloatingButtonContext = createContext(null);
