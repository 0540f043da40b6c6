import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SIZES, SPACING } from '../theme';
import { useBottomInset } from './insets';

/** Keeps the error text and the button below the focused field above the keyboard. */
const KEYBOARD_OFFSET = 112;

interface ScreenBodyProps extends ComponentProps<typeof KeyboardAwareScrollView> {
    /** Replaces the bottom safe area, for example above a BottomBar or behind the tab bar. */
    bottomInset?: number;
}

/** The scrolling, keyboard-aware content of a Screen. */
export const ScreenBody = ({
    bottomInset,
    contentContainerStyle,
    ...scrollViewProps
}: ScreenBodyProps): ReactElement => {
    const safeBottomInset = useBottomInset();
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_OFFSET}
            keyboardShouldPersistTaps="handled"
            {...scrollViewProps}
            contentContainerStyle={[
                styles.content,
                { paddingBottom: bottomInset ?? safeBottomInset },
                contentContainerStyle,
            ]}
        />
    );
};

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignSelf: 'center',
        gap: SPACING.md,
        width: '100%',
        maxWidth: SIZES.maxContentWidth,
        paddingHorizontal: SPACING.screen,
        paddingTop: SPACING.xs,
    },
});
