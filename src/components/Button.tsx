import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorRole, RADIUS, SIZES, SPACING, useTheme } from '../theme';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorRole; background?: ColorRole }> = {
    primary: { foreground: 'onAccent', background: 'accent' },
    secondary: { foreground: 'text', background: 'fill' },
    danger: { foreground: 'onAccent', background: 'danger' },
    text: { foreground: 'accent' },
    dangerText: { foreground: 'danger' },
};

interface ButtonProps extends Pick<AppPressableProps, 'style' | 'aria-label' | 'testID'> {
    label: string;
    onPress: () => void;
    variant?: ButtonVariant;
    icon?: IconName;
    isSmall?: boolean;
    isLoading?: boolean;
    isDisabled?: boolean;
}

export const Button = ({
    label,
    onPress,
    variant = 'primary',
    icon,
    isSmall = false,
    isLoading = false,
    isDisabled = false,
    style,
    ...pressableProps
}: ButtonProps): ReactElement => {
    const { colors } = useTheme();
    const { foreground, background } = VARIANT_COLORS[variant];
    return (
        <AppPressable
            aria-label={label}
            {...pressableProps}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={() => onPress()}
            style={[
                styles.button,
                isSmall && styles.small,
                background ? { backgroundColor: colors[background] } : styles.textOnly,
                style,
            ]}
        >
            {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
            {!isLoading && icon && <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} />}
            <AppText
                variant={isSmall || !background ? 'rowTitle' : 'button'}
                color={foreground}
                isCentered
                style={styles.label}
            >
                {label}
            </AppText>
        </AppPressable>
    );
};

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        minHeight: SIZES.button,
        paddingHorizontal: SPACING.screen,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.pill,
    },
    small: { minHeight: SIZES.touchTarget },
    textOnly: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
    label: { flexShrink: 1 },
});
