import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';

interface SelectFieldProps extends FieldFrameProps {
    label: string;
    value: string | null | undefined;
    onPress: () => void;
    placeholder?: string;
    icon?: IconName;
}

/** A field whose value is chosen in a sheet or a picker. */
export const SelectField = ({
    label,
    value,
    onPress,
    placeholder = 'Not set',
    icon = 'chevron-down',
    ...frameProps
}: SelectFieldProps): ReactElement => (
    <FieldFrame {...frameProps}>
        <AppPressable
            aria-label={`${label}, ${value || placeholder}`}
            onPress={() => onPress()}
            style={styles.content}
        >
            <View style={styles.text}>
                <AppText variant="caption" color="textMuted" numberOfLines={1}>
                    {label}
                </AppText>
                <AppText variant="input" color={value ? 'text' : 'textMuted'} numberOfLines={1}>
                    {value || placeholder}
                </AppText>
            </View>
            {!frameProps.trailing && <Icon name={icon} size={16} color="textMuted" />}
        </AppPressable>
    </FieldFrame>
);

const styles = StyleSheet.create({
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.md,
    },
    text: { flex: 1, gap: 1, paddingVertical: SPACING.sm },
});
