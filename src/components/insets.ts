import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme';

export const TAB_BAR_HEIGHT = 64;

/** Returns the distance that bottom controls keep from the edge of the window. */
export const useBottomInset = (): number =>
    Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.screen);

/** Returns the bottom padding that lets a tab's content scroll clear of the floating tab bar. */
export const useTabBarInset = (): number => useBottomInset() + TAB_BAR_HEIGHT + SPACING.md;

/** Returns 0 while the keyboard is closed. */
export const useKeyboardHeight = (): number =>
    useKeyboardState((state) => (state.isVisible ? state.height : 0));
