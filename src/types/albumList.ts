import type { Album } from './album';
import type { AlbumFilter } from './albumFilter';
import type { ListPreferences } from './settings';

/** Selects the live albums that pass `filter` and contain every word of `searchText`. */
export interface AlbumCriteria {
    filter: AlbumFilter;
    searchText: string;
}

export type AlbumSort = Pick<ListPreferences, 'sortKey' | 'sortDirection'>;

export interface AlbumListQuery extends AlbumCriteria, AlbumSort {}

export interface RangeBounds {
    offset: number;
    limit: number;
}

/** The searched values that a row does not otherwise show. */
export type SearchDetails = Pick<
    Album,
    'label' | 'catalogNumber' | 'barcode' | 'storageLocation' | 'notes' | 'tracks'
>;

/** One row or tile of an album list. */
export interface AlbumListItem extends Pick<
    Album,
    | 'id'
    | 'list'
    | 'format'
    | 'artist'
    | 'title'
    | 'releaseYear'
    | 'coverUrl'
    | 'customCoverKey'
    | 'maxPrice'
    | 'currency'
> {
    hasConflict: boolean;
    /** Read during a search only. */
    searchDetails?: SearchDetails;
}
