import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles, RADIUS, SIZES, SPACING } from '../theme';
import { useBottomInset } from './insets';

/** A panel at the bottom of a Screen for its main action. */
export const BottomBar = ({ style, ...viewProps }: ViewProps): ReactElement => {
    const styles = useStyles();
    const paddingBottom = useBottomInset();
    return <View {...viewProps} style={[styles.panel, { paddingBottom }, style]} />;
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        panel: {
            alignSelf: 'center',
            width: '100%',
            maxWidth: SIZES.maxContentWidth,
            gap: SPACING.md,
            paddingTop: SPACING.lg,
            paddingHorizontal: SPACING.screen,
            borderTopLeftRadius: RADIUS.sheet,
            borderTopRightRadius: RADIUS.sheet,
            backgroundColor: colors.panel,
            boxShadow: `0 0 0 1px ${colors.border}`,
        },
    }),
);
