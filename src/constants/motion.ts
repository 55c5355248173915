export const PRESSED_SCALE = 0.97;
export const SPRING_CONFIG = { damping: 24, stiffness: 340, mass: 0.7 } as const;
export const SHEET_DURATION_MS = 160;
export const TOAST_DURATION_MS = 5000;
/** Covers the second tap of a double tap, and ends before a deliberate tap on the same spot. */
export const DOUBLE_TAP_INTERVAL_MS = 300;
