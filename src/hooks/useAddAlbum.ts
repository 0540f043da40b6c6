import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import type { AdditionResult } from '../services/add/saveAdditions';
import type { Album, AlbumDraft } from '../types/album';
import type { Addition } from '../types/scanQueue';
import { describeSavedAlbums } from '../utils/additionPlan';
import { formatCount } from '../utils/labels';
import { useConfirmAdditions, type DuplicatePolicy } from './add/useConfirmAdditions';
import { useScanQueueActions } from './add/useScanQueue';
import { useFeedback, useHaptics } from './useFeedback';
import { useRequestUnlock } from './useUnlock';

type AddAlbums = (additions: Addition[], duplicatePolicy: DuplicatePolicy) => Promise<Album[]>;

type SaveOutcome = Omit<AdditionResult, 'removedScanItemIds'>;

interface AddAlbumOptions {
    scanItemId?: string;
    duplicatePolicy?: DuplicatePolicy;
}

type AddAlbum = (draft: AlbumDraft, options?: AddAlbumOptions) => Promise<Album | null>;

/**
 * Returns a function that asks about duplicates and wishes, saves, opens Unlock for what exceeds
 * the album limit, and reports the outcome. It resolves with the saved albums and never rejects.
 */
export const useAddAlbums = (): AddAlbums => {
    const navigation = useNavigation();
    const { saveAdditions } = useScanQueueActions();
    const { showToast, showError } = useFeedback();
    const haptics = useHaptics();
    const confirmAdditions = useConfirmAdditions();
    const requestUnlock = useRequestUnlock();
    const isAddingRef = useRef(false);

    const saveWithUnlock = async (additions: Addition[]): Promise<SaveOutcome> => {
        const result = await saveAdditions(additions);
        if (result.remainingAdditions.length === 0 || !(await requestUnlock())) {
            return result;
        }
        const { savedAlbums, remainingAdditions } = await saveAdditions(result.remainingAdditions);
        return {
            savedAlbums: [...result.savedAlbums, ...savedAlbums],
            movedCount: result.movedCount,
            remainingAdditions,
        };
    };

    const reportOutcome = ({ savedAlbums, movedCount, remainingAdditions }: SaveOutcome): void => {
        const [firstAlbum] = savedAlbums;
        if (!firstAlbum) {
            return;
        }
        const screen = firstAlbum.list === 'collection' ? 'Collection' : 'WishList';
        const viewAlbums = (): void =>
            savedAlbums.length === 1
                ? navigation.navigate('AlbumDetail', { albumId: firstAlbum.id })
                : navigation.navigate('Home', { screen }, { pop: true });
        haptics.play('success');
        showToast({
            message:
                remainingAdditions.length > 0
                    ? `${formatCount(savedAlbums.length, 'album')} added, ${remainingAdditions.length} still queued`
                    : describeSavedAlbums(savedAlbums, movedCount),
            action: { label: 'View', onPress: viewAlbums },
        });
    };

    return async (additions, duplicatePolicy) => {
        // A second tap can arrive before the button renders as disabled.
        if (isAddingRef.current) {
            return [];
        }
        isAddingRef.current = true;
        try {
            const outcome = await saveWithUnlock(
                await confirmAdditions(additions, duplicatePolicy),
            );
            reportOutcome(outcome);
            return outcome.savedAlbums;
        } catch (error) {
            showError(error);
            return [];
        } finally {
            isAddingRef.current = false;
        }
    };
};

/** Like `useAddAlbums`, for one album. The function resolves with null when nothing was saved. */
export const useAddAlbum = (): AddAlbum => {
    const addAlbums = useAddAlbums();
    return async (draft, { scanItemId, duplicatePolicy = 'confirm' } = {}) =>
        (await addAlbums([{ draft, scanItemId }], duplicatePolicy))[0] ?? null;
};
