import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AlbumRow, AppText, Icon } from '../../../components';
import { SPACING } from '../../../theme';
import type { AlbumSummary, RejectedAlbum } from '../../../types/sync';
import { useListPadding } from '../../shared/useListPadding';

interface ReviewListProps {
    message: string;
    albums: (AlbumSummary | RejectedAlbum)[];
    onAlbumPress(albumId: string): void;
}

export const ReviewList = ({ message, albums, onAlbumPress }: ReviewListProps): ReactElement => (
    <FlashList
        data={albums}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<AppText style={styles.message}>{message}</AppText>}
        contentContainerStyle={useListPadding()}
        renderItem={({ item: album }) => (
            <AlbumRow
                album={album}
                format={album.format}
                lines={[album.artist]}
                trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
                onPress={() => onAlbumPress(album.id)}
            >
                {'syncError' in album && (
                    <AppText variant="secondary" color="danger">
                        {album.syncError}
                    </AppText>
                )}
            </AlbumRow>
        )}
    />
);

const styles = StyleSheet.create({
    message: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
