import { type ReactElement, useRef, useState } from 'react';

import { Button, ScreenHeader, SectionLabel, StateView, useBottomInset } from '../../components';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import type { RootScreenProps } from '../../types/navigation';
import type { ListPreferences } from '../../types/settings';
import { formatCount } from '../../utils/labels';
import { AlbumBrowser } from './AlbumBrowser';
import { useAlbumBrowser } from './useAlbumBrowser';
import type { AlbumListHandle } from './VirtualAlbumList';

/** The albums of one artist, or those that one bar of Stats counts. */
export const FilteredAlbumsScreen = ({
    route,
    navigation,
}: RootScreenProps<'FilteredAlbums'>): ReactElement => {
    const { title, filter } = route.params;
    const listRef = useRef<AlbumListHandle>(null);
    const bottomInset = useBottomInset();
    const layout = useSettingsStore(
        (state) => state.listPreferences[filter.list ?? 'collection'].layout,
    );
    const [preferences, setPreferences] = useState<ListPreferences>({
        layout,
        sortKey: filter.artist || filter.decade ? 'year' : 'artist',
        sortDirection: 'ascending',
    });
    const browser = useAlbumBrowser({
        filter,
        preferences,
        updatePreferences: (changes) => setPreferences({ ...preferences, ...changes }),
    });
    const { itemCount } = browser.albumWindow;

    return (
        <AlbumBrowser
            browser={browser}
            listRef={listRef}
            bottomInset={bottomInset}
            header={<ScreenHeader title={title} />}
            notice={itemCount > 0 && <SectionLabel title={formatCount(itemCount, 'album')} />}
            emptyState={
                <StateView
                    icon="albums-outline"
                    title="No albums here"
                    message="They may have been moved, edited or deleted."
                >
                    <Button variant="secondary" label="Go Back" onPress={navigation.goBack} />
                </StateView>
            }
        />
    );
};
