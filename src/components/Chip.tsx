import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, RADIUS, SIZES, SPACING } from '../theme';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps extends Pick<AppPressableProps, 'aria-label'> {
    label: string;
    onPress: () => void;
    icon?: IconName;
    role?: 'button' | 'radio' | 'checkbox';
    isSelected?: boolean;
    isDisabled?: boolean;
}

export const Chip = ({
    label,
    onPress,
    icon,
    role = 'button',
    isSelected = false,
    isDisabled = false,
    ...pressableProps
}: ChipProps): ReactElement => {
    const styles = useStyles();
    const color = isSelected ? 'background' : 'text';
    return (
        <AppPressable
            aria-label={label}
            {...pressableProps}
            role={role}
            aria-checked={role === 'button' ? undefined : isSelected}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.touchTarget}
        >
            <View style={[styles.chip, isSelected && styles.selected]}>
                {icon && <Icon name={icon} size={15} color={color} />}
                <AppText
                    variant="label"
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.5}
                    style={styles.label}
                >
                    {label}
                </AppText>
            </View>
        </AppPressable>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        touchTarget: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
        chip: {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: 6,
            minWidth: SIZES.touchTarget,
            minHeight: 34,
            paddingHorizontal: 14,
            paddingVertical: SPACING.xs,
            borderRadius: RADIUS.pill,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        selected: { borderColor: colors.text, backgroundColor: colors.text },
        label: { flexShrink: 1 },
    }),
);
