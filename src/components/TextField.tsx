import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING, TYPOGRAPHY } from '../theme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps extends Omit<AppTextInputProps, 'style'>, FieldFrameProps {
    label: string;
}

export const TextField = ({
    label,
    error,
    hint,
    trailing,
    style,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps): ReactElement => {
    const [isFocused, setIsFocused] = useState(false);
    const { fontScale } = useWindowDimensions();
    // The input covers the label, so that the whole field is its touch target.
    const paddingTop = SPACING.sm + TYPOGRAPHY.caption.lineHeight * fontScale;
    return (
        <FieldFrame
            error={error}
            hint={hint}
            trailing={trailing}
            style={style}
            isFocused={isFocused}
        >
            <View style={styles.content}>
                <AppText
                    aria-hidden
                    variant="caption"
                    color="textMuted"
                    numberOfLines={1}
                    style={styles.label}
                >
                    {label}
                </AppText>
                <AppTextInput
                    aria-label={label}
                    {...inputProps}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[
                        styles.input,
                        inputProps.multiline
                            ? [styles.multiline, { marginTop: paddingTop }]
                            : { paddingTop },
                    ]}
                />
            </View>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    content: { flex: 1 },
    label: { position: 'absolute', top: SPACING.sm, left: SPACING.lg, right: SPACING.sm },
    input: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
    multiline: { minHeight: 76, maxHeight: 220, paddingTop: 2, textAlignVertical: 'top' },
});
