export const Spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const Radius = { sm: 8, md: 12, lg: 16, xl: 20, sheet: 28, pill: 999 } as const;

/** Values of the `boxShadow` style. */
export const Shadow = {
  control: '0 1px 3px rgba(20, 28, 25, 0.12)',
  card: '0 6px 18px rgba(20, 28, 25, 0.08)',
  floating: '0 8px 24px rgba(10, 15, 13, 0.16)',
  primary: '0 6px 14px rgba(44, 108, 84, 0.32)',
} as const;

export const GUTTER = Spacing.lg;
export const MIN_TOUCH_TARGET = 44;

/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 720;

/** Without the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 62;
