import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './accountRoutes';
import type { AddRoutes } from './addRoutes';
import type { AlbumChanges } from './album';
import type { AlbumFilter } from './albumFilter';
import type { TransferRoutes } from './transferRoutes';

export type HomeTabRoutes = {
    Collection: { searchText?: string } | undefined;
    WishList: { searchText?: string } | undefined;
    Stats: undefined;
};

export type RootRoutes = AddRoutes &
    AccountRoutes &
    TransferRoutes & {
        Home: NavigatorScreenParams<HomeTabRoutes> | undefined;
        AlbumDetail: { albumId: string };
        CoverViewer: { albumId: string };
        EditAlbum: { albumId: string };
        /** Saving removes the scan queue item `scanItemId`. */
        ManualEntry: { initialFields: AlbumChanges; scanItemId?: string };
        FilteredAlbums: { title: string; filter: AlbumFilter };
        RecentlyDeleted: undefined;
        Settings: undefined;
        Unlock: undefined;
        Help: undefined;
    };

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
    RootRoutes,
    Name
>;

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
        interface RootParamList extends RootRoutes {}
    }
}
