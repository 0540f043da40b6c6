import { useState, type ReactElement } from 'react';

import { useAlbumEditing } from '../../hooks/useAlbumEditing';
import { useAlbum } from '../../hooks/useAlbumQuery';
import type { Album } from '../../types/album';
import type { RootScreenProps } from '../../types/navigation';
import { AlbumUnavailable } from '../detail/AlbumUnavailable';
import { AlbumForm } from './AlbumForm';

const AlbumEditor = ({ album, onSaved }: { album: Album; onSaved: () => void }): ReactElement => {
    // A sync may replace `album` while the form is open. The edit is based on the opened version.
    const [openedAlbum] = useState(album);
    const { saveAlbum } = useAlbumEditing();
    return (
        <AlbumForm
            initialDraft={openedAlbum}
            onSubmit={(draft) => saveAlbum(openedAlbum, draft)}
            onSaved={onSaved}
        />
    );
};

export const EditAlbumScreen = ({
    route,
    navigation,
}: RootScreenProps<'EditAlbum'>): ReactElement => {
    const albumQuery = useAlbum(route.params.albumId);
    if (!albumQuery.data) {
        return <AlbumUnavailable query={albumQuery} />;
    }
    return <AlbumEditor album={albumQuery.data} onSaved={navigation.goBack} />;
};
