import { type ReactElement, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { MAX_TEXT_LENGTH } from '../utils/limits';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
    /** Also the accessible name. */
    placeholder: string;
    value: string;
    onChangeText: (text: string) => void;
    style?: ViewProps['style'];
}

export const SearchField = ({
    placeholder,
    value,
    onChangeText,
    style,
}: SearchFieldProps): ReactElement => {
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View style={[styles.field, isFocused && styles.focused, style]}>
            <Icon name="search" color="textMuted" />
            <AppTextInput
                role="searchbox"
                aria-label={placeholder}
                placeholder={placeholder}
                value={value}
                maxLength={MAX_TEXT_LENGTH}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={styles.input}
            />
            {value !== '' && (
                <IconButton
                    variant="plain"
                    icon="close-circle"
                    label="Clear search"
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        field: {
            flexDirection: 'row',
            alignItems: 'center',
            paddingLeft: SPACING.lg,
            borderRadius: RADIUS.pill,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        focused: { borderColor: colors.accent },
        input: { flex: 1, minHeight: 46, paddingHorizontal: 10 },
    }),
);
