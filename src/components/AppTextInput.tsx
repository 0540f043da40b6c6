import type { ComponentRef, ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TYPOGRAPHY, useTheme } from '../theme';

export type TextInputHandle = ComponentRef<typeof TextInput>;

export interface AppTextInputProps extends TextInputProps {
    ref?: Ref<TextInputHandle>;
}

/** A borderless TextInput in the theme's font and colors. Its container shows the focus. */
export const AppTextInput = ({ style, ...inputProps }: AppTextInputProps): ReactElement => {
    const { scheme, colors } = useTheme();
    return (
        <TextInput
            keyboardAppearance={scheme}
            placeholderTextColor={colors.textMuted}
            // iOS tints the cursor with this color. Android fills the selection with it as it is.
            selectionColor={Platform.select({ ios: colors.accent })}
            cursorColor={colors.accent}
            selectionHandleColor={colors.accent}
            {...inputProps}
            style={[styles.input, { color: colors.text }, style]}
        />
    );
};

const styles = StyleSheet.create({
    input: { ...TYPOGRAPHY.input, minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
