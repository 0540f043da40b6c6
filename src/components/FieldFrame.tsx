import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles, RADIUS, SIZES, SPACING } from '../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface FieldFrameProps {
    error?: string;
    /** Shown below the field while it has no `error`. */
    hint?: string;
    /** A control at the end of the field, such as an IconButton. */
    trailing?: ReactNode;
    style?: ViewProps['style'];
}

/** The border and the message that TextField and SelectField share. */
export const FieldFrame = ({
    error,
    hint,
    trailing,
    style,
    isFocused = false,
    children,
}: FieldFrameProps & { isFocused?: boolean; children: ReactNode }): ReactElement => {
    const styles = useStyles();
    useAnnouncement(error);
    return (
        <View style={style}>
            <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
                {children}
                {!!trailing && <View style={styles.trailing}>{trailing}</View>}
            </View>
            {!!error && (
                <AppText role="alert" variant="secondary" color="danger" style={styles.message}>
                    {error}
                </AppText>
            )}
            {!error && !!hint && (
                <AppText variant="secondary" color="textMuted" style={styles.message}>
                    {hint}
                </AppText>
            )}
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        frame: {
            flexDirection: 'row',
            minHeight: SIZES.field,
            borderRadius: RADIUS.field,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        focused: { borderColor: colors.accent },
        invalid: { borderColor: colors.danger },
        trailing: { justifyContent: 'center', marginLeft: -SPACING.md, paddingRight: SPACING.xs },
        message: { paddingHorizontal: 6, paddingTop: 6 },
    }),
);
