import { createContext } from 'react';

/**
 * False inside a screen that another screen or tab covers. There the store's
 * hooks pause, sheets hide and lists ignore scrolling, until it is shown again.
 */
export const IsShown = createContext(true);
