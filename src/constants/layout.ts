export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SCREEN_MARGIN = SPACING.lg;
export const MAX_CONTENT_WIDTH = 700;
export const MIN_TOUCH_SIZE = 44;
