export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = {
  page: 6,
  tile: 12,
  banner: 16,
  card: 20,
  summary: 24,
  sheet: 30,
  pill: 999,
} as const;

export const SCREEN_MARGIN = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;

/** The bottom padding with which a list scrolls clear of the Add button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * SPACING.lg;

export const FLOATING_SHADOW = '0 6px 20px rgba(14, 15, 18, 0.22)';
export const SOFT_SHADOW = '0 8px 24px rgba(14, 15, 18, 0.1)';

export const MOTION_MILLISECONDS = 220;
