import type { AlbumList } from './album';

export type AddRoutes = {
    Scanner: { list: AlbumList };
    Search: { list: AlbumList };
    FindDetails: { albumId: string };
};
