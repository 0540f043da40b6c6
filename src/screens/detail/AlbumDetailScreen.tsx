import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
    Banner,
    BottomBar,
    Button,
    CoverBackdrop,
    IconButton,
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
import { AlbumHero } from './AlbumHero';
import { AlbumMenu } from './AlbumMenu';
import { AlbumUnavailable } from './AlbumUnavailable';
import { PersonalCard } from './PersonalCard';
import { PressingCard } from './PressingCard';
import { TrackListRow } from './TrackListRow';
import { useListPadding } from './useListPadding';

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
                <Banner
                    icon="sparkles-outline"
                    title="Find Details"
                    message="Get the cover and track list"
                    onPress={() => navigation.navigate('FindDetails', { albumId })}
                />
            )}
            <PersonalCard album={album} onEdit={onEdit} />
        </View>
    );
};

const AlbumDetail = ({ album }: { album: Album }): ReactElement => {
    const navigation = useNavigation();
    const [openSheet, setOpenSheet] = useState<'menu' | 'move' | null>(null);
    const trackRows = useMemo(() => buildTrackRows(album.tracks, album.format), [album]);

    const openEditor = (): void => navigation.navigate('EditAlbum', { albumId: album.id });
    const openMoveSheet = (): void => setOpenSheet('move');
    const closeSheet = (): void => setOpenSheet(null);

    return (
        <Screen backdrop={<CoverBackdrop album={album} />}>
            <ScreenHeader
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
