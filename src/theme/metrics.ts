export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const RADIUS = { tile: 12, field: 16, card: 24, sheet: 32, pill: 999 } as const;

export const SIZES = {
    touchTarget: 44,
    button: 52,
    field: 56,
    row: 72,
    rowCover: 56,
    /** The width that forms and sheets are limited to on a tablet. */
    maxContentWidth: 640,
} as const;

/** A critically damped spring. Reanimated skips it under the system's reduced-motion setting. */
export const SPRING_CONFIG = { duration: 300, dampingRatio: 1 } as const;
