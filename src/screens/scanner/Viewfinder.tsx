import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, Icon } from '../../components';
import { createThemedStyles, RADIUS, SIZES, SPACING } from '../../theme';

/** Larger than any window, so the frame's shadow dims the whole preview around it. */
const SCRIM_SPREAD = 1400;

interface ViewfinderProps {
    /** The hint or notice below the frame. */
    children: ReactNode;
    /** Keeps the frame still while the queue below it grows. */
    isTopAligned: boolean;
    onTypeBarcode: () => void;
}

export const Viewfinder = ({
    children,
    isTopAligned,
    onTypeBarcode,
}: ViewfinderProps): ReactElement => {
    const styles = useStyles();
    return (
        <View style={[styles.container, !isTopAligned && styles.centered]}>
            {isTopAligned && <View style={styles.topSpacer} />}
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
            alignItems: 'center',
            paddingHorizontal: SPACING.screen,
        },
        centered: { justifyContent: 'center' },
        topSpacer: { flexGrow: 1, maxHeight: 56 },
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
