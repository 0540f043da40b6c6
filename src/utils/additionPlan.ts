import type { Album } from '../types/album';
import type { ConfirmationRequest } from '../types/feedback';
import type { Addition } from '../types/scanQueue';
import { getDuplicateKey } from './duplicateKey';
import { formatCount, LIST_LABELS } from './labels';
import { findDuplicate, findMovableWish, isCopyOfRelease } from './ownership';
import {
    describeDuplicate,
    describeMatch,
    DUPLICATE_TITLES,
    LISTED_TITLES,
} from './ownershipLabels';

/** An addition and the stored album that the user must decide about. */
export interface AdditionMatch {
    addition: Addition;
    album: Album;
}

export interface Duplicate {
    addition: Addition;
    /** Null when the addition repeats an earlier one of the same batch. */
    album: Album | null;
}

export interface AdditionPlan {
    duplicates: Duplicate[];
    wishes: AdditionMatch[];
}

const MAX_LISTED_TITLE_COUNT = 5;

/** `matchLists[index]` holds the stored albums that match `additions[index]`. */
export const planAdditions = (additions: Addition[], matchLists: Album[][]): AdditionPlan => {
    const plan: AdditionPlan = { duplicates: [], wishes: [] };
    const assignedWishIds = new Set<string>();
    const earlierKeys = new Set<string>();
    additions.forEach((addition, index) => {
        const matches = (matchLists[index] ?? []).filter(({ id }) => !assignedWishIds.has(id));
        const duplicate = findDuplicate(addition.draft, matches);
        const wish = findMovableWish(addition.draft, matches);
        const key = getDuplicateKey(addition.draft);
        if (duplicate || earlierKeys.has(key)) {
            plan.duplicates.push({ addition, album: duplicate ?? null });
        }
        earlierKeys.add(key);
        if (wish) {
            plan.wishes.push({ addition, album: wish });
            assignedWishIds.add(wish.id);
        }
    });
    return plan;
};

/** Returns one line for each of the first `matches`. */
const listTitles = (matches: (AdditionMatch | Duplicate)[]): string => {
    const lines = matches.slice(0, MAX_LISTED_TITLE_COUNT).map(({ album, addition }) => {
        if (!album) {
            return `“${addition.draft.title}” (twice in this batch)`;
        }
        return matches.length === 1 || isCopyOfRelease(album, addition.draft)
            ? `“${album.title}”`
            : `“${album.title}” (another pressing)`;
    });
    const omittedCount = matches.length - lines.length;
    return lines.join('\n') + (omittedCount > 0 ? `\nand ${omittedCount} more` : '');
};

export const buildDuplicateRequest = (duplicates: Duplicate[]): ConfirmationRequest => {
    const [first] = duplicates;
    return first?.album && duplicates.length === 1
        ? {
              title: DUPLICATE_TITLES[first.album.list],
              message: `${listTitles(duplicates)}\n${describeDuplicate(first.album, first.addition.draft)}`,
              confirmLabel: 'Add Anyway',
          }
        : {
              title: duplicates.every(({ album }) => album)
                  ? `${duplicates.length} are already in your lists`
                  : formatCount(duplicates.length, 'possible duplicate'),
              message: listTitles(duplicates),
              confirmLabel: 'Add Anyway',
          };
};

export const buildWishRequest = (wishes: AdditionMatch[]): ConfirmationRequest => {
    const [first] = wishes;
    return {
        ...(first && wishes.length === 1
            ? {
                  title: LISTED_TITLES.wishlist,
                  message: `${listTitles(wishes)}\n${describeMatch(first.album, first.addition.draft)}\nMoving it keeps your notes and rating.`,
              }
            : {
                  title: `${wishes.length} are on your Wish List`,
                  message: `${listTitles(wishes)}\nMoving them keeps your notes and ratings.`,
              }),
        confirmLabel: 'Move to Collection',
        cancelLabel: 'Keep Both',
    };
};

/** Returns the toast for `savedAlbums`, of which `movedCount` were wishes. */
export const describeSavedAlbums = (savedAlbums: Album[], movedCount: number): string => {
    const listLabels = [...new Set(savedAlbums.map(({ list }) => LIST_LABELS[list]))].join(' and ');
    if (savedAlbums.length === 1) {
        return `${movedCount === 1 ? 'Moved' : 'Added'} to ${listLabels}`;
    }
    return `${formatCount(savedAlbums.length, 'album')} added to ${listLabels}`;
};
