import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useLayoutEffect, useRef } from 'react';

import { useTabBarInset } from '../../components';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import type { HomeTabRoutes } from '../../types/navigation';
import type { ListPreferences } from '../../types/settings';
import { AlbumBrowser } from './AlbumBrowser';
import { AlbumListHeader } from './AlbumListHeader';
import { EmptyListView } from './EmptyListView';
import { ListNotices } from './ListNotices';
import { useAlbumBrowser } from './useAlbumBrowser';
import type { AlbumListHandle } from './VirtualAlbumList';

const TAB_FILTERS = { Collection: { list: 'collection' }, WishList: { list: 'wishlist' } } as const;

/** The Collection tab and the Wish List tab. */
export const AlbumListScreen = ({
    route,
    navigation,
}: BottomTabScreenProps<HomeTabRoutes, keyof typeof TAB_FILTERS>): ReactElement => {
    const filter = TAB_FILTERS[route.name];
    const { list } = filter;
    const listRef = useRef<AlbumListHandle>(null);
    const bottomInset = useTabBarInset();
    const listPreferences = useSettingsStore((state) => state.listPreferences);
    const updateSettings = useSettingsStore((state) => state.updateSettings);
    const preferences = listPreferences[list];
    const updatePreferences = useCallback(
        (changes: Partial<ListPreferences>) =>
            updateSettings({
                listPreferences: { ...listPreferences, [list]: { ...preferences, ...changes } },
            }),
        [updateSettings, listPreferences, list, preferences],
    );
    const browser = useAlbumBrowser({ filter, preferences, updatePreferences });
    const { setSearchText, albumWindow, selection } = browser;

    useScrollToTop(listRef);

    useLayoutEffect(() => {
        navigation.setOptions({ tabBarStyle: { display: selection.isActive ? 'none' : 'flex' } });
    }, [navigation, selection.isActive]);

    useEffect(() => {
        if (route.params?.searchText) {
            setSearchText(route.params.searchText);
            navigation.setParams({ searchText: undefined });
        }
    }, [navigation, route.params?.searchText, setSearchText]);

    return (
        <AlbumBrowser
            browser={browser}
            listRef={listRef}
            bottomInset={bottomInset}
            header={<AlbumListHeader list={list} listRef={listRef} />}
            notice={<ListNotices list={list} searchCounts={albumWindow.searchCounts} />}
            emptyState={<EmptyListView list={list} bottomInset={bottomInset} />}
        />
    );
};
