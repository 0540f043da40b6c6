import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppPressable, AppText, Icon } from '../../components';
import { useEnrichment } from '../../hooks/transfer/useEnrichment';
import { createThemedStyles, RADIUS, SIZES, SPACING } from '../../theme';
import { formatProgress, getProgressFraction } from '../../utils/transferProgress';
import { ENRICHMENT_STATUS_VIEWS } from './enrichmentStatusViews';

interface EnrichmentBannerProps {
    style?: StyleProp<ViewStyle>;
}

/** The enrichment job's progress in one line. Renders nothing while the queue is empty. */
export const EnrichmentBanner = ({ style }: EnrichmentBannerProps): ReactElement | null => {
    const styles = useStyles();
    const navigation = useNavigation();
    const enrichment = useEnrichment();
    if (enrichment.status === 'finished') {
        return null;
    }
    const { icon, title } = ENRICHMENT_STATUS_VIEWS[enrichment.status];
    return (
        <AppPressable
            aria-label={`${title}, ${formatProgress(enrichment)}`}
            onPress={() => navigation.navigate('Import')}
            style={[styles.banner, style]}
        >
            <Icon name={icon} size={18} color="accent" />
            <AppText variant="label" style={styles.title}>
                {title}
            </AppText>
            <AppText variant="caption" color="textMuted" isTabular>
                {formatProgress(enrichment)}
            </AppText>
            <View
                style={[styles.indicator, { width: `${100 * getProgressFraction(enrichment)}%` }]}
            />
        </AppPressable>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        banner: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.sm,
            minHeight: SIZES.touchTarget,
            paddingHorizontal: SPACING.md,
            paddingVertical: SPACING.sm,
            overflow: 'hidden',
            borderRadius: RADIUS.field,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        title: { flex: 1 },
        indicator: {
            position: 'absolute',
            bottom: 0,
            left: 0,
            height: 3,
            backgroundColor: colors.accent,
        },
    }),
);
