import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorRole, createThemedStyles, type TextVariant, TYPOGRAPHY } from '../theme';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorRole;
    /** Gives all digits one width, for durations and counts. */
    isTabular?: boolean;
    isCentered?: boolean;
}

export const AppText = ({
    variant = 'body',
    color = 'text',
    isTabular = false,
    isCentered = false,
    style,
    ...textProps
}: AppTextProps): ReactElement => {
    const colorStyles = useColorStyles();
    return (
        <Text
            {...textProps}
            style={[
                styles[variant],
                colorStyles[color],
                isTabular && styles.tabular,
                isCentered && styles.centered,
                style,
            ]}
        />
    );
};

const useColorStyles = createThemedStyles((colors) =>
    StyleSheet.create(
        Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
    ),
);

const styles = StyleSheet.create({
    ...TYPOGRAPHY,
    tabular: { fontVariant: ['tabular-nums'] },
    centered: { textAlign: 'center' },
});
