import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
    AppText,
    BottomBar,
    Button,
    Card,
    CoverBackdrop,
    IconButton,
    ListRow,
    Screen,
    ScreenHeader,
} from '../../components';
import { useAlbum } from '../../hooks/useAlbumQuery';
import { SPACING } from '../../theme';
import type { Album } from '../../types/album';
import type { RootScreenProps } from '../../types/navigation';
import { FORMAT_LABELS, joinDetails } from '../../utils/labels';
import { buildTrackRows } from '../../utils/trackRows';
import { AlbumSyncBanner } from '../account/AlbumSyncBanner';
import { MoveToCollectionSheet } from '../add/MoveToCollectionSheet';
import { useListPadding } from '../shared/useListPadding';
import { AlbumHero } from './AlbumHero';
import { AlbumMenu } from './AlbumMenu';
import { AlbumUnavailable } from './AlbumUnavailable';
import { PersonalCard } from './PersonalCard';
import { PressingCard } from './PressingCard';
import { TrackListRow } from './TrackListRow';

/** The scroll offset from which the header shows the title, which has left the view by then. */
const HEADER_TITLE_OFFSET = 240;

const AlbumOverview = ({ album, onEdit }: { album: Album; onEdit: () => void }): ReactElement => {
    const navigation = useNavigation();
    const { id: albumId, artist } = album;
    return (
        <View style={styles.overview}>
            <AlbumHero
                album={album}
                format={album.format}
                details={joinDetails([
                    FORMAT_LABELS[album.format],
                    album.releaseYear,
                    album.label,
                    album.genre,
                ])}
                onCoverPress={() => navigation.navigate('CoverViewer', { albumId })}
                onArtistPress={() =>
                    navigation.navigate('FilteredAlbums', { title: artist, filter: { artist } })
                }
            />
            <AlbumSyncBanner album={album} />
            {album.tracks.length === 0 && (
                <Card isPadded={false}>
                    <ListRow
                        icon="sparkles-outline"
                        title="Find Details"
                        subtitle="Get the cover and track list"
                        onPress={() => navigation.navigate('FindDetails', { albumId })}
                    />
                </Card>
            )}
            <PersonalCard album={album} onEdit={onEdit} />
        </View>
    );
};

const HeaderTitle = ({ album }: { album: Album }): ReactElement => (
    <View aria-hidden>
        <AppText variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {album.title}
        </AppText>
        <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {album.artist}
        </AppText>
    </View>
);

const AlbumDetail = ({ album }: { album: Album }): ReactElement => {
    const navigation = useNavigation();
    const [openSheet, setOpenSheet] = useState<'menu' | 'move' | null>(null);
    const [hasHeaderTitle, setHasHeaderTitle] = useState(false);
    const trackRows = useMemo(() => buildTrackRows(album.tracks, album.format), [album]);

    const openEditor = (): void => navigation.navigate('EditAlbum', { albumId: album.id });
    const openMoveSheet = (): void => setOpenSheet('move');
    const closeSheet = (): void => setOpenSheet(null);

    return (
        <Screen backdrop={<CoverBackdrop album={album} />}>
            <ScreenHeader
                center={hasHeaderTitle && <HeaderTitle album={album} />}
                actions={
                    <>
                        <IconButton icon="create-outline" label="Edit" onPress={openEditor} />
                        <IconButton
                            icon="ellipsis-horizontal"
                            label="More actions"
                            onPress={() => setOpenSheet('menu')}
                        />
                    </>
                }
            />
            <FlashList
                data={trackRows}
                renderItem={({ item }) => <TrackListRow row={item} />}
                ListHeaderComponent={<AlbumOverview album={album} onEdit={openEditor} />}
                ListFooterComponent={<PressingCard album={album} />}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={useListPadding()}
                onScroll={({ nativeEvent }) =>
                    setHasHeaderTitle(nativeEvent.contentOffset.y > HEADER_TITLE_OFFSET)
                }
            />
            {album.list === 'wishlist' && (
                <BottomBar>
                    <Button
                        label="Move to Collection"
                        icon="albums-outline"
                        onPress={openMoveSheet}
                    />
                </BottomBar>
            )}
            <AlbumMenu
                album={album}
                isOpen={openSheet === 'menu'}
                onClose={closeSheet}
                onMoveToCollection={openMoveSheet}
            />
            <MoveToCollectionSheet
                album={album}
                isOpen={openSheet === 'move'}
                onClose={closeSheet}
            />
        </Screen>
    );
};

export const AlbumDetailScreen = ({ route }: RootScreenProps<'AlbumDetail'>): ReactElement => {
    const albumQuery = useAlbum(route.params.albumId);
    const album = albumQuery.data;
    return album && !album.deleted ? (
        <AlbumDetail album={album} />
    ) : (
        <AlbumUnavailable query={albumQuery} />
    );
};

const styles = StyleSheet.create({ overview: { gap: SPACING.md } });
