import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../theme';

interface CardProps extends ViewProps {
    /** False when the children, such as a ListRow, have their own padding. */
    isPadded?: boolean;
}

export const Card = ({ isPadded = true, style, ...viewProps }: CardProps): ReactElement => {
    const styles = useStyles();
    return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        card: {
            borderRadius: RADIUS.card,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        padded: { padding: SPACING.lg, gap: SPACING.md },
    }),
);
