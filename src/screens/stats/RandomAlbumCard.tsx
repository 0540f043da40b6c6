import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AlbumRow, IconButton, SkeletonRow } from '../../components';
import { useHaptics } from '../../hooks/useFeedback';
import { useRandomAlbum } from '../../hooks/useStats';
import { FORMAT_LABELS, joinDetails } from '../../utils/labels';
import { ChartCard } from './ChartCard';

export const RandomAlbumCard = ({ albumCount }: { albumCount: number }): ReactElement => {
    const navigation = useNavigation();
    const haptics = useHaptics();
    const { album, pickAnotherAlbum } = useRandomAlbum(albumCount);
    const shuffleButton = (
        <IconButton
            icon="shuffle"
            label="Pick another album"
            onPress={() => {
                haptics.play('selection');
                pickAnotherAlbum();
            }}
        />
    );
    return (
        <ChartCard title="Play something">
            {album ? (
                <AlbumRow
                    album={album}
                    format={album.format}
                    lines={[
                        album.artist,
                        joinDetails([FORMAT_LABELS[album.format], album.releaseYear]),
                    ]}
                    action={albumCount > 1 && shuffleButton}
                    onPress={() => navigation.navigate('AlbumDetail', { albumId: album.id })}
                />
            ) : (
                <SkeletonRow />
            )}
        </ChartCard>
    );
};
