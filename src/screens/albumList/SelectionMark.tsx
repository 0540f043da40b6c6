import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '../../components';
import { createThemedStyles, RADIUS } from '../../theme';

interface SelectionMarkProps {
    isSelected: boolean;
    style?: ViewProps['style'];
}

export const SelectionMark = ({ isSelected, style }: SelectionMarkProps): ReactElement => {
    const styles = useStyles();
    return (
        <View style={[styles.mark, isSelected && styles.selected, style]}>
            {isSelected && <Icon name="checkmark" size={18} color="onAccent" />}
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        mark: {
            width: 26,
            height: 26,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADIUS.pill,
            borderWidth: 2,
            borderColor: colors.inactive,
            backgroundColor: colors.surface,
        },
        selected: { borderColor: colors.accent, backgroundColor: colors.accent },
    }),
);
