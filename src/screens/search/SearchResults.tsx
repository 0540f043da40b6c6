import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, SkeletonRows, StateView } from '../../components';
import { useReleaseSearch } from '../../hooks/add/useReleaseLookup';
import { useIsOnline } from '../../hooks/useConnectivity';
import { SPACING } from '../../theme';
import type { AlbumFormat } from '../../types/album';
import type { LookupResult } from '../../types/lookup';
import type { SearchTerms } from '../../utils/searchTerms';
import {
    FAILURE_TITLE,
    LookupFailureView,
    NO_MATCH_TITLE,
    OFFLINE_TITLE,
} from '../lookup/LookupFailureView';
import { useListPadding } from '../shared/useListPadding';

export const SearchOfflineView = ({ children }: { children: ReactNode }): ReactElement => (
    <StateView
        icon="cloud-offline-outline"
        title={OFFLINE_TITLE}
        message="The search continues when you're back online."
    >
        {children}
    </StateView>
);

interface SearchResultsProps {
    terms: SearchTerms;
    format: AlbumFormat | undefined;
    /** Listed before the results of `terms`. */
    leadingReleases: LookupResult[];
    /** A button for when the search gives no releases. */
    fallbackAction: ReactNode;
    renderRelease: (release: LookupResult) => ReactElement;
    onClearFormat: () => void;
}

const removeRepeatedReleases = (releases: LookupResult[]): LookupResult[] => [
    ...new Map(releases.map((release) => [release.sourceId, release])).values(),
];

export const SearchResults = ({
    terms,
    format,
    leadingReleases,
    fallbackAction,
    renderRelease,
    onClearFormat,
}: SearchResultsProps): ReactElement => {
    const { query, isOutdated } = useReleaseSearch(terms, format);
    const isOnline = useIsOnline();
    const listPadding = useListPadding();
    const listRef = useRef<FlashListRef<LookupResult>>(null);
    const releases = removeRepeatedReleases([...leadingReleases, ...(query.data ?? [])]);

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [terms.artist, terms.title, terms.catalogNumber, format]);

    if (!isOnline && (isOutdated || releases.length === 0)) {
        return <SearchOfflineView>{fallbackAction}</SearchOfflineView>;
    }
    if (releases.length === 0 && isOutdated) {
        return (
            <View style={listPadding}>
                <SkeletonRows />
            </View>
        );
    }
    if (query.isLoadingError) {
        return (
            <LookupFailureView
                error={query.error}
                isRetrying={query.isFetching}
                onRetry={query.refetch}
            >
                {fallbackAction}
            </LookupFailureView>
        );
    }
    if (releases.length === 0) {
        return (
            <StateView
                icon="help-outline"
                title={NO_MATCH_TITLE}
                message={
                    terms.catalogNumber
                        ? 'Type the whole number, with its letters.'
                        : 'Check the spelling, or try fewer words.'
                }
            >
                {format && <Button label="Search All Formats" onPress={onClearFormat} />}
                {fallbackAction}
            </StateView>
        );
    }

    const loadNextPage = (): void => {
        if (query.hasNextPage && !query.isFetching && !isOutdated) {
            query.fetchNextPage();
        }
    };

    return (
        <FlashList
            ref={listRef}
            testID="search-results"
            data={releases}
            keyExtractor={({ sourceId }) => sourceId}
            renderItem={({ item }) => renderRelease(item)}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={listPadding}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
            ListFooterComponent={
                <>
                    {query.isFetchingNextPage && <SkeletonRows count={2} />}
                    {query.isFetchNextPageError && !query.isFetching && (
                        <Banner
                            tone="danger"
                            title={isOnline ? FAILURE_TITLE : OFFLINE_TITLE}
                            action={{ label: 'Retry', onPress: loadNextPage }}
                        />
                    )}
                    {!query.hasNextPage && !isOutdated && fallbackAction}
                </>
            }
            ListFooterComponentStyle={styles.footer}
        />
    );
};

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });
