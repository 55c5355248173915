import { createContext } from 'react';
import type { View } from 'react-native';

/** The mounted error views of an editor, which it measures to scroll to the first. */
export const ErrorViewsContext = createContext<Set<View> | undefined>(undefined);
