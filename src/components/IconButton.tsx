import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorRole, createThemedStyles, RADIUS, SIZES } from '../theme';
import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

type IconButtonVariant = 'filled' | 'surface' | 'accent' | 'plain';

const ICON_COLORS: Record<IconButtonVariant, ColorRole> = {
    filled: 'text',
    surface: 'text',
    accent: 'onAccent',
    plain: 'textMuted',
};

interface IconButtonProps {
    icon: IconName;
    /** The accessible name. */
    label: string;
    onPress: () => void;
    variant?: IconButtonVariant;
    color?: ColorRole;
    size?: number;
    isDisabled?: boolean;
}

export const IconButton = ({
    icon,
    label,
    onPress,
    variant = 'filled',
    color,
    size = SIZES.touchTarget,
    isDisabled = false,
}: IconButtonProps): ReactElement => {
    const styles = useStyles();
    return (
        <AppPressable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[styles.button, styles[variant], { width: size, height: size }]}
        >
            <Icon
                name={icon}
                size={Math.round(size * 0.47)}
                color={color ?? ICON_COLORS[variant]}
            />
        </AppPressable>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
        filled: { backgroundColor: colors.fill },
        surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
        accent: { backgroundColor: colors.accent },
        plain: {},
    }),
);
