export const TRANSITION_DURATION_MS = 200;
export const PRESS_DURATION_MS = 90;
export const PRESSED_SCALE = { card: 0.98, button: 0.95 } as const;
