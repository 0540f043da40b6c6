import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type RefObject } from 'react';

import { HomeHeader } from '../../components';
import { useAlbumCounts } from '../../hooks/useAlbumQuery';
import { useIsUnlocked } from '../../hooks/useUnlock';
import type { AlbumCounts, AlbumList } from '../../types/album';
import { formatCount, LIST_LABELS } from '../../utils/labels';
import { FREE_ALBUM_LIMIT } from '../../utils/limits';
import type { AlbumListHandle } from './VirtualAlbumList';

interface AlbumListHeaderProps {
    list: AlbumList;
    listRef: RefObject<AlbumListHandle | null>;
}

export const AlbumListHeader = memo(function AlbumListHeader({
    list,
    listRef,
}: AlbumListHeaderProps): ReactElement {
    const navigation = useNavigation();
    const isUnlocked = useIsUnlocked();
    const { data: albumCounts } = useAlbumCounts();

    const formatSubtitle = (counts: AlbumCounts): string =>
        isUnlocked
            ? formatCount(counts[list], 'album')
            : `${(counts.collection + counts.wishlist).toLocaleString()} / ${FREE_ALBUM_LIMIT}`;

    const unlockAction = {
        hint: 'Shows how to remove the album limit',
        onPress: () => navigation.navigate('Unlock'),
    };

    return (
        <HomeHeader
            title={LIST_LABELS[list]}
            subtitle={albumCounts ? formatSubtitle(albumCounts) : '…'}
            subtitleAction={isUnlocked ? undefined : unlockAction}
            onTitlePress={() => listRef.current?.scrollToTop({ animated: true })}
        />
    );
});
