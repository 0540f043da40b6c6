import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, Icon } from '../../components';
import { createThemedStyles, RADIUS, SIZES, SPACING } from '../../theme';

/** Larger than any window, so the frame's shadow dims the whole preview around it. */
const SCRIM_SPREAD = 1400;

interface ViewfinderProps {
    /** The hint or notice below the frame. */
    children: ReactNode;
    onTypeBarcode: () => void;
}

export const Viewfinder = ({ children, onTypeBarcode }: ViewfinderProps): ReactElement => {
    const styles = useStyles();
    return (
        <View style={styles.container}>
            <View style={styles.frame} />
            <View style={styles.notice}>{children}</View>
            <AppPressable onPress={onTypeBarcode} style={styles.typeButton}>
                <Icon name="keypad" size={15} />
                <AppText variant="label">Type the barcode instead</AppText>
            </AppPressable>
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        container: {
            flex: 1,
            zIndex: -1,
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: SPACING.screen,
        },
        frame: {
            flexShrink: 1,
            width: '86%',
            maxWidth: 420,
            height: 170,
            borderRadius: RADIUS.card,
            borderWidth: 3,
            borderColor: colors.accent,
            boxShadow: `0 0 0 ${SCRIM_SPREAD}px ${colors.scrim}`,
        },
        notice: {
            justifyContent: 'center',
            maxWidth: '100%',
            minHeight: 56,
            marginTop: SPACING.md,
        },
        typeButton: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.sm,
            minHeight: SIZES.touchTarget,
            paddingHorizontal: SPACING.lg,
        },
    }),
);
