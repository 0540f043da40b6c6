import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '../theme';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

export interface ListRowProps extends Pick<
    AppPressableProps,
    'role' | 'aria-label' | 'aria-checked'
> {
    title: string;
    subtitle?: string;
    value?: string;
    icon?: IconName;
    iconSize?: number;
    /** Colors the icon; `danger` also colors the title. */
    tone?: Tone;
    /** Replaces the chevron of a pressable row; `null` removes it. */
    trailing?: ReactNode;
    onPress?: () => void;
    isDisabled?: boolean;
}

export const ListRow = ({
    title,
    subtitle,
    value,
    icon,
    iconSize,
    tone,
    trailing,
    onPress,
    isDisabled = false,
    ...pressableProps
}: ListRowProps): ReactElement => {
    const content = (
        <>
            {icon && <IconTile icon={icon} tone={tone} size={iconSize} />}
            <View style={styles.text}>
                <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
                    {title}
                </AppText>
                {!!subtitle && (
                    <AppText variant="secondary" color="textMuted">
                        {subtitle}
                    </AppText>
                )}
            </View>
            {!!value && (
                <AppText color="textMuted" style={styles.value}>
                    {value}
                </AppText>
            )}
            {trailing}
        </>
    );
    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <AppPressable
            aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
            {...pressableProps}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.row}
        >
            {content}
            {trailing === undefined && <Icon name="chevron-forward" size={18} color="textMuted" />}
        </AppPressable>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        minHeight: 56,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
    text: { flex: 1 },
    value: { maxWidth: '45%', textAlign: 'right' },
});
