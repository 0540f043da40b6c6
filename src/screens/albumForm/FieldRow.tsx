import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme';

const MIN_FIELD_WIDTH = 150;
const MIN_SHORT_FIELD_WIDTH = 130;

interface FieldRowProps {
    /** Keeps the fields side by side on a narrow screen. */
    hasShortValues?: boolean;
    children: ReactNode;
}

/** Lays fields side by side, and stacks them on a narrow screen or at a large text size. */
export const FieldRow = ({
    hasShortValues = false,
    children,
}: FieldRowProps): ReactElement | null => {
    const { fontScale } = useWindowDimensions();
    if (Children.toArray(children).length === 0) {
        return null;
    }
    const minWidth = hasShortValues ? MIN_SHORT_FIELD_WIDTH : MIN_FIELD_WIDTH;
    const cellStyle = [styles.cell, { flexBasis: minWidth * fontScale }];
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
    cell: { flexGrow: 1, flexShrink: 1 },
});
