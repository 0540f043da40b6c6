import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { AppText } from './AppText';
import { HelpButton } from './HelpButton';
import { IconButton } from './IconButton';
import { useIsNarrowWindow } from './useIsNarrowWindow';

const LEADING_BUTTONS = {
    back: { icon: 'arrow-back', label: 'Back' },
    close: { icon: 'close', label: 'Close' },
} as const;

interface ScreenHeaderProps {
    title?: string;
    leading?: keyof typeof LEADING_BUTTONS;
    /** Defaults to navigating back. */
    onLeadingPress?: () => void;
    /** Replaces the title. */
    center?: ReactNode;
    /** Replaces the help button; `null` removes it. */
    actions?: ReactNode;
}

export const ScreenHeader = ({
    title,
    leading = 'back',
    onLeadingPress,
    center,
    actions,
}: ScreenHeaderProps): ReactElement => {
    const navigation = useNavigation();
    const isNarrow = useIsNarrowWindow();
    return (
        <View style={styles.header}>
            <IconButton
                {...LEADING_BUTTONS[leading]}
                onPress={onLeadingPress ?? navigation.goBack}
            />
            <View style={styles.center}>
                {center}
                {!center && !!title && (
                    <AppText
                        role="heading"
                        variant={isNarrow ? 'subheading' : 'heading'}
                        numberOfLines={2}
                        maxFontSizeMultiplier={1.4}
                    >
                        {title}
                    </AppText>
                )}
            </View>
            {actions === undefined ? <HelpButton /> : actions}
        </View>
    );
};

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.screen,
        paddingVertical: SPACING.md,
    },
    center: { flex: 1, paddingHorizontal: SPACING.xs },
});
