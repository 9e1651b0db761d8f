export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { badge: 8, control: 12, card: 14, button: 16, sheet: 20 };

/** Minimum touch target heights, sized for gloves. */
export const TARGET_SIZES = { control: 48, primary: 56 };
