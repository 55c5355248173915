import { createContext } from 'react';

/** The room that a focused field needs above the keyboard, for a scroll view that a list creates. */
export const KeyboardOffsetContext = createContext(0);
