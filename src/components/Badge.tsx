import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone, TONE_COLORS, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
    label: string;
    tone?: Tone;
    icon?: IconName;
}

export const Badge = ({ label, tone = 'neutral', icon }: BadgeProps): ReactElement => {
    const { colors } = useTheme();
    const { foreground, background } = TONE_COLORS[tone];
    return (
        <View style={[styles.badge, { backgroundColor: colors[background] }]}>
            {icon && <Icon name={icon} size={14} color={foreground} />}
            <AppText variant="label" color={foreground} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: 10,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.pill,
    },
    label: { flexShrink: 1 },
});
