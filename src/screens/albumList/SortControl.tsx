import { memo, type ReactElement, useState } from 'react';

import { Chip, OptionSheet, SegmentedControl } from '../../components';
import type { AlbumSort } from '../../types/albumList';
import type { AlbumSortKey } from '../../types/settings';

const SORT_LABELS = {
    artist: { name: 'Artist', ascending: 'A to Z', descending: 'Z to A' },
    title: { name: 'Title', ascending: 'A to Z', descending: 'Z to A' },
    year: { name: 'Year', ascending: 'Oldest first', descending: 'Newest first' },
    addedAt: { name: 'Date Added', ascending: 'Oldest first', descending: 'Newest first' },
};

const SORT_OPTIONS = (['artist', 'title', 'year', 'addedAt'] as const).map((value) => ({
    value,
    label: SORT_LABELS[value].name,
}));

const SORT_DIRECTIONS = ['ascending', 'descending'] as const;

interface SortControlProps {
    sort: AlbumSort;
    onChange: (sort: AlbumSort) => void;
}

export const SortControl = memo(function SortControl({
    sort: { sortKey, sortDirection },
    onChange,
}: SortControlProps): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const labels = SORT_LABELS[sortKey];

    const changeSortKey = (nextKey: AlbumSortKey): void => {
        if (nextKey !== sortKey) {
            onChange({
                sortKey: nextKey,
                sortDirection: nextKey === 'addedAt' ? 'descending' : 'ascending',
            });
        }
    };

    return (
        <>
            <Chip
                icon={sortDirection === 'ascending' ? 'arrow-up' : 'arrow-down'}
                label={sortKey === 'addedAt' ? 'Added' : labels.name}
                aria-label={`Sort: ${labels.name}, ${labels[sortDirection]}`}
                onPress={() => setIsOpen(true)}
            />
            <OptionSheet
                isOpen={isOpen}
                title="Sort By"
                freezesOnClose
                options={SORT_OPTIONS}
                value={sortKey}
                onChange={changeSortKey}
                onClose={() => setIsOpen(false)}
            >
                <SegmentedControl
                    label="Direction"
                    options={SORT_DIRECTIONS.map((value) => ({ value, label: labels[value] }))}
                    value={sortDirection}
                    onChange={(value) => onChange({ sortKey, sortDirection: value })}
                />
            </OptionSheet>
        </>
    );
});
