import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Banner } from '../../components';
import type { SearchCounts } from '../../hooks/useAlbumWindow';
import type { AlbumList } from '../../types/album';
import type { HomeTabRoutes } from '../../types/navigation';
import { formatCount } from '../../utils/labels';
import { EnrichmentBanner } from '../transfer/EnrichmentBanner';

const OTHER_TABS = {
    collection: {
        list: 'wishlist',
        routeName: 'WishList',
        icon: 'heart-outline',
        phrase: 'on your Wish List',
    },
    wishlist: {
        list: 'collection',
        routeName: 'Collection',
        icon: 'albums-outline',
        phrase: 'in your Collection',
    },
} as const;

interface ListNoticesProps {
    list: AlbumList;
    searchCounts: SearchCounts | undefined;
}

/** The progress of an import's lookups, and the matches that a search has in the other list. */
export const ListNotices = memo(function ListNotices({
    list,
    searchCounts,
}: ListNoticesProps): ReactElement {
    const navigation = useNavigation<BottomTabNavigationProp<HomeTabRoutes>>();
    const otherTab = OTHER_TABS[list];
    const matchCount = searchCounts?.[otherTab.list] ?? 0;

    const continueSearch = (): void =>
        navigation.navigate(otherTab.routeName, { searchText: searchCounts?.searchText });

    return (
        <>
            <EnrichmentBanner />
            {matchCount > 0 && (
                <Banner
                    icon={otherTab.icon}
                    title={`${formatCount(matchCount, 'match', 'matches')} ${otherTab.phrase}`}
                    action={{ label: 'Show', onPress: continueSearch }}
                />
            )}
        </>
    );
});
