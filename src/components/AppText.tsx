import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorRole, type TextVariant, TYPOGRAPHY, useTheme } from '../theme';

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
    const { colors } = useTheme();
    return (
        <Text
            {...textProps}
            style={[
                styles[variant],
                { color: colors[color] },
                isTabular && styles.tabular,
                isCentered && styles.centered,
                style,
            ]}
        />
    );
};

const styles = StyleSheet.create({
    ...TYPOGRAPHY,
    tabular: { fontVariant: ['tabular-nums'] },
    centered: { textAlign: 'center' },
});
