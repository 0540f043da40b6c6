import type { ReactElement } from 'react';

import { Button, Sheet } from '../../components';
import { useUndoableUpdate } from '../../hooks/add/useUndoableUpdate';
import type { Album } from '../../types/album';

interface MoveToCollectionSheetProps {
    album: Album;
    isOpen: boolean;
    onClose: () => void;
}

export const MoveToCollectionSheet = ({
    album,
    isOpen,
    onClose,
}: MoveToCollectionSheetProps): ReactElement => {
    const updateAlbum = useUndoableUpdate();

    const moveAlbum = async (): Promise<void> => {
        if (await updateAlbum(album.id, () => ({ list: 'collection' }), 'Moved to Collection')) {
            onClose();
        }
    };

    return (
        <Sheet isOpen={isOpen} title="Move to Collection" onClose={onClose}>
            <Button label="Move Without Details" onPress={moveAlbum} />
        </Sheet>
    );
};
