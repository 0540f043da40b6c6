import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumRow, AppText, Banner, Card, Icon, useAnnouncement } from '../../components';
import { useBarcodeMatches } from '../../hooks/add/useAlbumMatches';
import { SPACING, useTheme } from '../../theme';
import { describeCopy, LISTED_TITLES } from '../../utils/ownershipLabels';
import { LIST_MARKS } from './listMarks';

/** Answers "do I own this?" for `barcode` from the phone's own lists. */
export const LocalMatchCard = ({ barcode }: { barcode: string }): ReactElement | null => {
    const navigation = useNavigation();
    const { colors } = useTheme();
    const albums = useBarcodeMatches(barcode);
    const album = albums?.[0];
    useAnnouncement(album && LISTED_TITLES[album.list]);
    if (!albums) {
        return null;
    }
    if (!album) {
        return <Banner icon="barcode-outline" title="This barcode isn't in your lists" />;
    }

    const { icon, tone } = LIST_MARKS[album.list];
    const copyCount = albums.filter(({ list }) => list === album.list).length;
    return (
        <Card role="status" style={[styles.card, { borderColor: colors[tone] }]}>
            <View style={styles.heading}>
                <Icon name={icon} size={22} color={tone} />
                <AppText variant="subheading" color={tone} style={styles.title}>
                    {LISTED_TITLES[album.list]}
                </AppText>
                {copyCount > 1 && (
                    <AppText variant="label" color="textMuted">
                        {copyCount} copies
                    </AppText>
                )}
            </View>
            <AlbumRow
                album={album}
                format={album.format}
                lines={[album.artist]}
                trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
                onPress={() => navigation.navigate('AlbumDetail', { albumId: album.id })}
            >
                <AppText variant="label" numberOfLines={2}>
                    {describeCopy(album)}
                </AppText>
            </AlbumRow>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
    heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    title: { flex: 1 },
});
