import type { Theme as NavigationTheme } from '@react-navigation/native';

import type { Theme } from './ThemeProvider';
import { FONT_FAMILIES } from './typography';

export const createNavigationTheme = ({ scheme, colors }: Theme): NavigationTheme => ({
    dark: scheme === 'dark',
    colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
    },
    fonts: {
        regular: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
        medium: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
        bold: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
        heavy: { fontFamily: FONT_FAMILIES.extraBold, fontWeight: 'normal' },
    },
});
