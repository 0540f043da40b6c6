import { replaceEqualDeep } from '@tanstack/react-query';

import type { AppPressableProps, IconName } from '../../components';
import type { AlbumListItem } from '../../types/albumList';
import { findSearchMatch, type SearchMatch } from '../../utils/albumSearch';
import { FORMAT_LABELS, LIST_LABELS } from '../../utils/labels';
import { formatPrice } from '../../utils/price';
import type { CellFrame } from './cellLayout';

/** The props of a list row and of a grid tile. */
export interface AlbumViewProps {
    item: AlbumListItem;
    frame: CellFrame;
    annotations: Annotation[];
    /** Undefined outside selection mode. */
    isSelected: boolean | undefined;
    onOpen: (albumId: string) => void;
    onToggle: (albumId: string) => void;
}

export interface Annotation {
    icon: IconName;
    text: string;
}

const MATCH_ICONS: Record<SearchMatch['field'], IconName> = {
    tracks: 'musical-note',
    label: 'disc-outline',
    catalogNumber: 'disc-outline',
    barcode: 'barcode-outline',
    storageLocation: 'location-outline',
    notes: 'document-text-outline',
};

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Select' }];

/** Compares by value, since each keystroke and each page read creates new items. */
export const areViewPropsEqual = (previous: AlbumViewProps, next: AlbumViewProps): boolean =>
    previous.item.id === next.item.id && replaceEqualDeep(previous, next) === previous;

/** `marksWishes` is true where both lists are shown together. */
export const getAnnotations = (
    item: AlbumListItem,
    searchText: string,
    marksWishes: boolean,
): Annotation[] => {
    const annotations: Annotation[] = [];
    const match = findSearchMatch(item, searchText);
    const isWish = item.list === 'wishlist';
    if (item.hasConflict) {
        annotations.push({ icon: 'git-compare-outline', text: 'Edits to review' });
    }
    if (match) {
        annotations.push({ icon: MATCH_ICONS[match.field], text: match.text });
    }
    if (isWish && marksWishes) {
        annotations.push({ icon: 'heart', text: LIST_LABELS.wishlist });
    } else if (isWish && item.maxPrice) {
        const text = `Up to ${formatPrice(item.maxPrice, item.currency)}`;
        annotations.push({ icon: 'pricetag-outline', text });
    }
    return annotations;
};

export const getPressableProps = ({
    item,
    annotations,
    isSelected,
    onOpen,
    onToggle,
}: AlbumViewProps): Omit<AppPressableProps, 'children' | 'style'> => {
    const { id, title, artist, format, releaseYear } = item;
    const isSelecting = isSelected !== undefined;
    const labelParts = [
        title,
        artist,
        FORMAT_LABELS[format],
        releaseYear,
        ...annotations.map(({ text }) => text),
    ];
    return {
        testID: 'album-cell',
        role: isSelecting ? 'checkbox' : 'button',
        'aria-label': labelParts.filter(Boolean).join(', '),
        'aria-checked': isSelected,
        accessibilityActions: ACCESSIBILITY_ACTIONS,
        onAccessibilityAction: () => onToggle(id),
        onPress: () => (isSelecting ? onToggle(id) : onOpen(id)),
        onLongPress: () => onToggle(id),
    };
};
