import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { readMatchingAlbumIds } from '../services/albums/albumListQueries';
import type { ChangeSelector } from '../services/albums/albumWriter';
import type { AlbumFields, AlbumList } from '../types/album';
import type { AlbumCriteria } from '../types/albumList';
import { formatCount, LIST_LABELS } from '../utils/labels';
import { useAlbumDeletion } from './useAlbumDeletion';
import { useFeedback, useHaptics } from './useFeedback';
import { useRuntime } from './useRuntime';
import { useUndoableUpdate } from './useUndoableUpdate';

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
    const { database } = useRuntime();
    const { showError } = useFeedback();
    const updateAlbums = useUndoableUpdate();
    const { deleteAlbums } = useAlbumDeletion();
    const haptics = useHaptics();
    const [selectedIds, setSelectedIds] = useState(EMPTY_SELECTION);
    const isActive = selectedIds.size > 0;
    const formatAlbumCount = (): string => formatCount(selectedIds.size, 'album');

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
        const selectChanges: ChangeSelector = (album) =>
            album[field] === value ? null : { [field]: value };
        if (await updateAlbums([...selectedIds], selectChanges, message)) {
            clearSelection();
        }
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
            updateField('list', list, `${formatAlbumCount()} moved to ${LIST_LABELS[list]}`),
        setSelectedLocation: (location) =>
            updateField(
                'storageLocation',
                location,
                `Location ${location ? 'set' : 'cleared'} for ${formatAlbumCount()}`,
            ),
        async deleteSelected() {
            if (await deleteAlbums([...selectedIds])) {
                clearSelection();
            }
        },
    };
};
