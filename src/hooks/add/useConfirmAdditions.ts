import { findMatchingAlbums } from '../../services/albums/albumMatches';
import type { Addition } from '../../types/scanQueue';
import {
    buildDuplicateRequest,
    buildWishRequest,
    planAdditions,
    type AdditionPlan,
} from '../../utils/additionPlan';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useRuntime';
import { useScanQueueActions } from './useScanQueue';

/** `allow` is for a screen that shows its own warning. `confirmOrSkip` is for the scan queue. */
export type DuplicatePolicy = 'allow' | 'confirm' | 'confirmOrSkip';

type ConfirmAdditions = (additions: Addition[], policy: DuplicatePolicy) => Promise<Addition[]>;

/** Returns a function that asks about duplicates and wishes, and resolves with what to save. */
export const useConfirmAdditions = (): ConfirmAdditions => {
    const { database } = useRuntime();
    const { requestConfirmation } = useFeedback();
    const { removeItems } = useScanQueueActions();

    const readPlan = async (additions: Addition[]): Promise<AdditionPlan> => {
        const drafts = additions.map(({ draft }) => draft);
        return planAdditions(additions, await findMatchingAlbums(database.executor, drafts));
    };

    const confirmDuplicates: ConfirmAdditions = async (additions, policy) => {
        const duplicates = policy === 'allow' ? [] : (await readPlan(additions)).duplicates;
        if (duplicates.length === 0) {
            return additions;
        }
        const canSkip = policy === 'confirmOrSkip';
        const skipLabel = duplicates.length === 1 ? 'Skip Duplicate' : 'Skip Duplicates';
        const answer = await requestConfirmation({
            ...buildDuplicateRequest(duplicates),
            cancelLabel: canSkip ? skipLabel : undefined,
        });
        if (answer) {
            return additions;
        }
        if (answer === null || !canSkip) {
            return [];
        }
        const skippedAdditions = duplicates.map(({ addition }) => addition);
        await removeItems(skippedAdditions.flatMap(({ scanItemId }) => scanItemId ?? []));
        return additions.filter((addition) => !skippedAdditions.includes(addition));
    };

    const confirmWishes = async (additions: Addition[]): Promise<Addition[]> => {
        const { wishes } = await readPlan(additions);
        const answer = wishes.length > 0 && (await requestConfirmation(buildWishRequest(wishes)));
        if (!answer) {
            return answer === null ? [] : additions;
        }
        return additions.map((addition) => ({
            ...addition,
            wishId: wishes.find((wish) => wish.addition === addition)?.album.id,
        }));
    };

    return async (additions, policy) => confirmWishes(await confirmDuplicates(additions, policy));
};
