import { createContext } from 'react';

/** The height of a screen's sticky footer, without the bottom inset, and its setter. */
export const FooterHeightContext = createContext<readonly [number, (height: number) => void]>([
  0,
  () => undefined,
]);
