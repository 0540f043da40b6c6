import { EditAlbumScreen } from '../screens/albumForm/EditAlbumScreen';
import { ManualEntryScreen } from '../screens/albumForm/ManualEntryScreen';
import { AlbumDetailScreen } from '../screens/detail/AlbumDetailScreen';
import { CoverViewerScreen } from '../screens/detail/CoverViewerScreen';
import { RootStack, SLIDE_UP_OPTIONS } from './RootStack';

export const albumScreens = (
    <RootStack.Group>
        <RootStack.Screen name="AlbumDetail" component={AlbumDetailScreen} />
        <RootStack.Screen
            name="CoverViewer"
            component={CoverViewerScreen}
            options={{ animation: 'fade' }}
        />
        <RootStack.Screen name="EditAlbum" component={EditAlbumScreen} options={SLIDE_UP_OPTIONS} />
        <RootStack.Screen
            name="ManualEntry"
            component={ManualEntryScreen}
            options={SLIDE_UP_OPTIONS}
        />
    </RootStack.Group>
);
