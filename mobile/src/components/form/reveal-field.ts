import { createContext } from 'react';

/** How a field with an error opens the `Disclosure` that hides it. */
export const RevealField = createContext<(() => void) | null>(null);
