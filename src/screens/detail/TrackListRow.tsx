import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, Icon, SectionLabel } from '../../components';
import { createThemedStyles, RADIUS, SIZES, SPACING } from '../../theme';
import { formatTrackLength } from '../../utils/duration';
import type { TrackRow } from '../../utils/trackRows';

interface TrackListRowProps {
    row: TrackRow;
    onPress?: () => void;
    /** Controls that replace the track's length. */
    actions?: ReactNode;
}

/** One track of a virtualized list. The rows of a side or disc together draw one card. */
export const TrackListRow = ({ row, onPress, actions }: TrackListRowProps): ReactElement => {
    const styles = useStyles();
    const { track, groupTitle, summary, isLastInGroup } = row;
    const contentStyle = [styles.content, !isLastInGroup && styles.divider];

    const content = (
        <>
            <AppText
                variant="secondary"
                color="textMuted"
                isTabular
                numberOfLines={1}
                style={styles.number}
            >
                {track.printedNumber ?? track.position}
            </AppText>
            <View style={styles.text}>
                <AppText numberOfLines={3}>{track.title}</AppText>
                {!!track.artist && (
                    <AppText variant="secondary" color="textMuted" numberOfLines={2}>
                        {track.artist}
                    </AppText>
                )}
            </View>
            {actions ? (
                <View style={styles.actions}>{actions}</View>
            ) : (
                <AppText variant="secondary" color="textMuted" isTabular>
                    {track.lengthSec === null ? '–' : formatTrackLength(track.lengthSec)}
                </AppText>
            )}
        </>
    );

    return (
        <View>
            {!!groupTitle && (
                <View style={styles.heading}>
                    <SectionLabel
                        title={groupTitle}
                        detail={summary ? `Total: ${summary}` : undefined}
                    />
                </View>
            )}
            <View
                style={[
                    styles.card,
                    !!groupTitle && styles.cardTop,
                    isLastInGroup && styles.cardBottom,
                ]}
            >
                {onPress ? (
                    <AppPressable
                        aria-label={`Edit ${track.title}`}
                        onPress={onPress}
                        style={contentStyle}
                    >
                        {content}
                        <Icon name="chevron-forward" size={16} color="textMuted" />
                    </AppPressable>
                ) : (
                    <View accessible={!actions} style={contentStyle}>
                        {content}
                    </View>
                )}
            </View>
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        heading: { paddingVertical: SPACING.sm },
        card: {
            paddingHorizontal: SPACING.lg,
            borderLeftWidth: 1,
            borderRightWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        cardTop: {
            borderTopWidth: 1,
            borderTopLeftRadius: RADIUS.card,
            borderTopRightRadius: RADIUS.card,
        },
        cardBottom: {
            borderBottomWidth: 1,
            borderBottomLeftRadius: RADIUS.card,
            borderBottomRightRadius: RADIUS.card,
        },
        content: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.sm,
            minHeight: SIZES.touchTarget,
        },
        divider: { borderBottomWidth: 1, borderColor: colors.border },
        number: { minWidth: 26, maxWidth: '25%' },
        text: { flex: 1, paddingVertical: 11 },
        actions: { flexDirection: 'row', marginRight: -SPACING.md },
    }),
);
