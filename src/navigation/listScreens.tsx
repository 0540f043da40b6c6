import { FilteredAlbumsScreen } from '../screens/albumList/FilteredAlbumsScreen';
import { RecentlyDeletedScreen } from '../screens/albumList/RecentlyDeletedScreen';
import { RootStack } from './RootStack';

export const listScreens = (
    <RootStack.Group>
        <RootStack.Screen name="FilteredAlbums" component={FilteredAlbumsScreen} />
        <RootStack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
    </RootStack.Group>
);
