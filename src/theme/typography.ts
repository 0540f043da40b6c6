import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
    medium: 'PlusJakartaSans_500Medium',
    semiBold: 'PlusJakartaSans_600SemiBold',
    bold: 'PlusJakartaSans_700Bold',
    extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

/** The argument of `useFonts`. */
export const FONT_ASSETS = {
    PlusJakartaSans_500Medium,
    PlusJakartaSans_600SemiBold,
    PlusJakartaSans_700Bold,
    PlusJakartaSans_800ExtraBold,
    ...Ionicons.font,
};

const { medium, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
    title: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
    heading: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
    subheading: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
    button: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
    rowTitle: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
    bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
    body: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
    // A line height misaligns the text of a single-line TextInput on iOS.
    input: { fontFamily: medium, fontSize: 16 },
    label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
    secondary: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
    micro: { fontFamily: bold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
