import { useMemo, useState } from 'react';

import { type AlbumSelection, useAlbumSelection } from '../../hooks/useAlbumSelection';
import { type AlbumWindow, useAlbumWindow } from '../../hooks/useAlbumWindow';
import { type ColumnLayout, useColumnLayout } from '../../hooks/useColumnLayout';
import type { AlbumFormat } from '../../types/album';
import type { AlbumFilter } from '../../types/albumFilter';
import type { AlbumListQuery } from '../../types/albumList';
import type { ListPreferences } from '../../types/settings';

interface AlbumBrowserOptions {
    /** Must keep its identity between renders. */
    filter: AlbumFilter;
    preferences: ListPreferences;
    updatePreferences(changes: Partial<ListPreferences>): void;
}

export interface AlbumBrowserState extends AlbumBrowserOptions {
    searchText: string;
    setSearchText(searchText: string): void;
    format: AlbumFormat | undefined;
    setFormat(format: AlbumFormat | undefined): void;
    columnLayout: ColumnLayout;
    albumWindow: AlbumWindow;
    selection: AlbumSelection;
}

/** Holds the search, format filter, selection and loaded albums of one AlbumBrowser. */
export const useAlbumBrowser = (options: AlbumBrowserOptions): AlbumBrowserState => {
    const { filter } = options;
    const { layout, sortKey, sortDirection } = options.preferences;
    const [searchText, setSearchText] = useState('');
    const [format, setFormat] = useState<AlbumFormat>();
    const trimmedText = searchText.trim();
    const query = useMemo<AlbumListQuery>(
        () => ({ filter: { format, ...filter }, searchText: trimmedText, sortKey, sortDirection }),
        [filter, format, trimmedText, sortKey, sortDirection],
    );
    const columnLayout = useColumnLayout(layout);
    const albumWindow = useAlbumWindow(query, columnLayout.pageSize);
    const selection = useAlbumSelection(query);

    return {
        ...options,
        searchText,
        setSearchText,
        format,
        setFormat,
        columnLayout,
        albumWindow,
        selection,
    };
};
