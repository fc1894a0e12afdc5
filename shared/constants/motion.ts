// Reanimated's own animations follow the system's reduced-motion setting.
export const PRESSED_SCALE = 0.97;
export const PRESS_SPRING = { damping: 12, stiffness: 200, mass: 0.5 } as const;
export const SHEET_SPRING = {
  damping: 24,
  stiffness: 220,
  mass: 0.6,
  overshootClamping: true,
} as const;
export const FADE_DURATION_MS = 160;

/** How long a ticked row stays filled before it leaves its list. */
export const COMPLETION_PAUSE_MS = 350;
export const TOAST_DURATION_MS = 4000;
