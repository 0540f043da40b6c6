import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone, TONE_COLORS, useTheme } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Record<Tone, IconName> = {
    neutral: 'information-circle-outline',
    accent: 'alert-circle-outline',
    success: 'checkmark-circle',
    danger: 'warning-outline',
};

interface BannerProps {
    title: string;
    message?: string;
    tone?: Tone;
    icon?: IconName;
    /** Makes the whole banner a button. Use either `onPress` or `action`. */
    onPress?: () => void;
    action?: { label: string; onPress: () => void };
}

/** An inline notice. One with neither `message` nor `onPress` is drawn compactly. */
export const Banner = ({
    title,
    message,
    tone = 'neutral',
    icon,
    onPress,
    action,
}: BannerProps): ReactElement => {
    const { colors } = useTheme();
    const iconName = icon ?? TONE_ICONS[tone];
    const actionButton = action && <Button variant="text" {...action} />;
    const isAlert = tone === 'danger';
    useAnnouncement(isAlert ? title : null);
    return (
        <Card
            role={isAlert ? 'alert' : 'status'}
            aria-live={isAlert ? undefined : 'polite'}
            isPadded={false}
            style={[styles.banner, tone !== 'neutral' && { borderColor: colors[tone] }]}
        >
            {message || onPress ? (
                <ListRow
                    title={title}
                    subtitle={message}
                    icon={iconName}
                    tone={tone}
                    trailing={actionButton}
                    onPress={onPress}
                />
            ) : (
                <View style={styles.compactRow}>
                    <Icon name={iconName} color={TONE_COLORS[tone].foreground} />
                    <AppText variant="label" style={styles.compactTitle}>
                        {title}
                    </AppText>
                    {actionButton}
                </View>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    banner: { borderRadius: RADIUS.field },
    compactRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
    },
    compactTitle: { flex: 1, paddingVertical: SPACING.md },
});
