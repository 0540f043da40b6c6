import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

import type { Appearance } from '../types/settings';
import { COLORS, type ColorScheme, type ThemeColors } from './colors';

export interface Theme {
    scheme: ColorScheme;
    colors: ThemeColors;
}

const THEMES: Record<ColorScheme, Theme> = {
    dark: { scheme: 'dark', colors: COLORS.dark },
    light: { scheme: 'light', colors: COLORS.light },
};

const ThemeContext = createContext(THEMES.dark);

interface ThemeProviderProps {
    appearance: Appearance;
    children: ReactNode;
}

/** Providers nest, so that one screen can force a color scheme. */
export const ThemeProvider = ({ appearance, children }: ThemeProviderProps): ReactElement => {
    const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
    const scheme = appearance === 'system' ? systemScheme : appearance;
    return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
};

export const useTheme = (): Theme => useContext(ThemeContext);

/** Returns a hook that calls `createStyles` once per color scheme, for all component instances. */
export const createThemedStyles = <Styles,>(
    createStyles: (colors: ThemeColors) => Styles,
): (() => Styles) => {
    const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
    const getStyles = ({ scheme, colors }: Theme): Styles =>
        (stylesByScheme[scheme] ??= createStyles(colors));
    return function useStyles() {
        return getStyles(useTheme());
    };
};
