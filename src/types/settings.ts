import type { AlbumFormat, AlbumList } from './album';

export type Appearance = 'system' | 'light' | 'dark';

export type PersonalFieldGroup =
    'rating' | 'notes' | 'price' | 'purchaseDate' | 'store' | 'grades' | 'location';

export type AlbumSortKey = 'artist' | 'title' | 'year' | 'addedAt';

export interface ListPreferences {
    layout: 'list' | 'grid';
    sortKey: AlbumSortKey;
    sortDirection: 'ascending' | 'descending';
}

export interface Settings {
    defaultFormat: AlbumFormat;
    defaultList: AlbumList;
    appearance: Appearance;
    visibleFields: Record<PersonalFieldGroup, boolean>;
    listPreferences: Record<AlbumList, ListPreferences>;
    scanMode: 'single' | 'batch';
}
