import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { readMatchingAlbumIds } from '../services/albums/albumListQueries';
import type { AlbumFields, AlbumList } from '../types/album';
import type { AlbumCriteria } from '../types/albumList';
import { formatCount, LIST_LABELS } from '../utils/labels';
import { useAlbumDeletion } from './useAlbumDeletion';
import { useFeedback, useHaptics } from './useFeedback';
import { useRuntime } from './useRuntime';

const EMPTY_SELECTION: ReadonlySet<string> = new Set();

/** Each write reports its outcome in a toast, and clears the selection if it succeeds. */
export interface AlbumSelection {
    selectedIds: ReadonlySet<string>;
    isActive: boolean;
    toggleAlbum(albumId: string): void;
    selectAll(): Promise<void>;
    clearSelection(): void;
    moveSelected(list: AlbumList): Promise<void>;
    setSelectedLocation(storageLocation: string | null): Promise<void>;
    deleteSelected(): Promise<void>;
}

export const useAlbumSelection = (criteria: AlbumCriteria): AlbumSelection => {
    const { albums, database } = useRuntime();
    const { showToast, showError } = useFeedback();
    const { deleteAlbums } = useAlbumDeletion();
    const haptics = useHaptics();
    const [selectedIds, setSelectedIds] = useState(EMPTY_SELECTION);
    const isActive = selectedIds.size > 0;
    const albumCount = formatCount(selectedIds.size, 'album');

    const clearSelection = (): void => setSelectedIds(EMPTY_SELECTION);

    useFocusEffect(
        useCallback(() => {
            if (!isActive) {
                return undefined;
            }
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                setSelectedIds(EMPTY_SELECTION);
                return true;
            });
            return () => subscription.remove();
        }, [isActive]),
    );

    const toggleAlbum = useCallback(
        (albumId: string) => {
            haptics.play('selection');
            setSelectedIds((previousIds) => {
                const nextIds = new Set(previousIds);
                return nextIds.delete(albumId) ? nextIds : nextIds.add(albumId);
            });
        },
        [haptics],
    );

    const updateField = async <Field extends keyof AlbumFields>(
        field: Field,
        value: AlbumFields[Field],
        message: string,
    ): Promise<void> => {
        const previousValues = new Map<string, AlbumFields[Field]>();
        await albums.updateAlbums([...selectedIds], (album) => {
            if (album.deleted || album[field] === value) {
                return null;
            }
            previousValues.set(album.id, album[field]);
            return { [field]: value };
        });
        const undoUpdate = (): Promise<unknown> =>
            albums
                .updateAlbums([...previousValues.keys()], ({ id }) => ({
                    [field]: previousValues.get(id),
                }))
                .catch(showError);
        clearSelection();
        showToast({ message, action: { label: 'Undo', onPress: undoUpdate } });
    };

    return {
        selectedIds,
        isActive,
        toggleAlbum,
        clearSelection,
        selectAll: () =>
            readMatchingAlbumIds(database.executor, criteria)
                .then((albumIds) => setSelectedIds(new Set(albumIds)))
                .catch(showError),
        moveSelected: (list) =>
            updateField('list', list, `${albumCount} moved to ${LIST_LABELS[list]}`).catch(
                showError,
            ),
        setSelectedLocation: (location) =>
            updateField(
                'storageLocation',
                location,
                `Location ${location ? 'set' : 'cleared'} for ${albumCount}`,
            ).catch(showError),
        async deleteSelected() {
            if (await deleteAlbums([...selectedIds])) {
                clearSelection();
            }
        },
    };
};
