import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme';

const MIN_FIELD_WIDTH = 150;

/** Lays fields side by side, and stacks them on a narrow screen or at a large text size. */
export const FieldRow = ({ children }: { children: ReactNode }): ReactElement | null => {
    const { fontScale } = useWindowDimensions();
    if (Children.toArray(children).length === 0) {
        return null;
    }
    const cellStyle = [styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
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
