export type ColorScheme = 'dark' | 'light';

const DARK_COLORS = {
    background: '#0a0807',
    /** `background` at zero opacity, so that a gradient fades without passing through gray. */
    backgroundTransparent: '#0a080700',
    gradientTop: '#7a3410',
    surface: '#1a1614',
    /** Sheets, dialogs and bottom bars. */
    panel: '#141110',
    /** Drawn over a blur. */
    surfaceTranslucent: '#211c19e6',
    border: '#2e2824',
    /** Secondary buttons, skeletons and pressed rows, on any background. */
    fill: '#ffffff1a',
    /** The track of a toggle that is off, and the sheet handle. */
    inactive: '#6f655e',
    scrim: '#000000a6',
    shadow: '#00000073',
    text: '#faf7f4',
    textMuted: '#a9a099',
    accent: '#ffa53d',
    accentSoft: '#3d2b1a',
    onAccent: '#1a0e00',
    toggleThumb: '#ffffff',
    success: '#4ade80',
    successSoft: '#1c3323',
    danger: '#ff7a70',
    dangerSoft: '#3c2220',
};

export type ColorRole = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorRole, string>;

const LIGHT_COLORS: ThemeColors = {
    background: '#fbf8f4',
    backgroundTransparent: '#fbf8f400',
    gradientTop: '#ffdfb8',
    surface: '#ffffff',
    panel: '#fffcf9',
    surfaceTranslucent: '#ffffffe6',
    border: '#e9e1d8',
    fill: '#3d240f14',
    inactive: '#9c9187',
    scrim: '#1c161280',
    shadow: '#3d240f2e',
    text: '#1c1612',
    textMuted: '#6b6159',
    accent: '#b4480a',
    accentSoft: '#faeade',
    onAccent: '#ffffff',
    toggleThumb: '#ffffff',
    success: '#15803d',
    successSoft: '#ebf8ef',
    danger: '#c0271c',
    dangerSoft: '#fce9e7',
};

export const COLORS: Record<ColorScheme, ThemeColors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

export type Tone = 'neutral' | 'accent' | 'success' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorRole; background: ColorRole }> = {
    neutral: { foreground: 'text', background: 'fill' },
    accent: { foreground: 'accent', background: 'accentSoft' },
    success: { foreground: 'success', background: 'successSoft' },
    danger: { foreground: 'danger', background: 'dangerSoft' },
};
