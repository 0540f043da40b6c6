import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useLayoutEffect, useRef } from 'react';

import { Banner, useTabBarInset } from '../../components';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import type { HomeTabRoutes } from '../../types/navigation';
import type { ListPreferences } from '../../types/settings';
import { formatCount } from '../../utils/labels';
import { EnrichmentBanner } from '../transfer/EnrichmentBanner';
import { AlbumBrowser } from './AlbumBrowser';
import { AlbumListHeader } from './AlbumListHeader';
import { EmptyListView } from './EmptyListView';
import { useAlbumBrowser } from './useAlbumBrowser';
import type { AlbumListHandle } from './VirtualAlbumList';

const TABS = {
    Collection: {
        filter: { list: 'collection' },
        phrase: 'in your Collection',
        otherTab: 'WishList',
    },
    WishList: { filter: { list: 'wishlist' }, phrase: 'on your Wish List', otherTab: 'Collection' },
} as const;

/** The Collection tab and the Wish List tab. */
export const AlbumListScreen = ({
    route,
    navigation,
}: BottomTabScreenProps<HomeTabRoutes, keyof typeof TABS>): ReactElement => {
    const { filter, otherTab } = TABS[route.name];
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
    const { searchText, setSearchText, albumWindow, selection } = browser;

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

    const otherMatchCount = albumWindow.searchCounts?.[TABS[otherTab].filter.list] ?? 0;

    return (
        <AlbumBrowser
            browser={browser}
            listRef={listRef}
            bottomInset={bottomInset}
            header={<AlbumListHeader list={list} listRef={listRef} />}
            notice={
                <>
                    <EnrichmentBanner />
                    {otherMatchCount > 0 && (
                        <Banner
                            icon={otherTab === 'WishList' ? 'heart-outline' : 'albums-outline'}
                            title={`${formatCount(otherMatchCount, 'match', 'matches')} ${TABS[otherTab].phrase}`}
                            action={{
                                label: 'Show',
                                onPress: () => navigation.navigate(otherTab, { searchText }),
                            }}
                        />
                    )}
                </>
            }
            emptyState={<EmptyListView list={list} bottomInset={bottomInset} />}
        />
    );
};
