import { type ReactElement, type ReactNode, type RefObject, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import {
    Chip,
    HOME_HEADER_HEIGHT,
    RenderBoundary,
    Screen,
    ScreenHeader,
    SkeletonRows,
    useKeyboardHeight,
} from '../../components';
import { SPACING } from '../../theme';
import { LoadErrorView } from '../shared/LoadErrorView';
import { AlbumToolbar } from './AlbumToolbar';
import { NoMatchesView } from './NoMatchesView';
import { SelectionBar } from './SelectionBar';
import type { AlbumBrowserState } from './useAlbumBrowser';
import { type AlbumListHandle, VirtualAlbumList } from './VirtualAlbumList';

interface AlbumBrowserProps {
    browser: AlbumBrowserState;
    listRef: RefObject<AlbumListHandle | null>;
    header: ReactNode;
    /** Shown between the toolbar and the albums. */
    notice?: ReactNode;
    /** Shown when there are no albums even without a search or a format filter. */
    emptyState: ReactNode;
    bottomInset: number;
}

/** A screen of albums that can be searched, filtered, sorted and selected. */
export const AlbumBrowser = ({
    browser,
    listRef,
    header,
    notice,
    emptyState,
    bottomInset,
}: AlbumBrowserProps): ReactElement => {
    const { columnLayout, albumWindow, selection, ...toolbarProps } = browser;
    const { filter } = browser;
    const { range, error, itemCount } = albumWindow;
    const hasNoMatches = range !== undefined && itemCount === 0;
    const isEmpty =
        hasNoMatches && !range.query.searchText && range.query.filter.format === filter.format;
    const keyboardHeight = useKeyboardHeight();
    const contentInset = selection.isActive ? SPACING.md : Math.max(bottomInset, keyboardHeight);

    const query = range?.query;
    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [listRef, query?.filter.format, query?.searchText, query?.sortKey, query?.sortDirection]);

    const renderContent = (): ReactNode => {
        if (error) {
            return <LoadErrorView onRetry={albumWindow.retry} bottomInset={contentInset} />;
        }
        if (!range) {
            return (
                <View style={styles.inset}>
                    <SkeletonRows />
                </View>
            );
        }
        if (isEmpty) {
            return emptyState;
        }
        return (
            <>
                {/* The previous rows stay mounted, so that the next matches can reuse them. */}
                <View
                    collapsable={false}
                    aria-hidden={hasNoMatches}
                    style={[styles.results, hasNoMatches && styles.hidden]}
                >
                    <RenderBoundary isFrozen={hasNoMatches}>
                        <VirtualAlbumList
                            listRef={listRef}
                            columnLayout={columnLayout}
                            range={range}
                            itemCount={itemCount}
                            setVisibleIndex={albumWindow.setVisibleIndex}
                            findLetterIndex={albumWindow.findLetterIndex}
                            selectedIds={selection.selectedIds}
                            toggleAlbum={selection.toggleAlbum}
                            bottomInset={contentInset}
                        />
                    </RenderBoundary>
                </View>
                {hasNoMatches && (
                    <NoMatchesView
                        criteria={range.query}
                        setSearchText={browser.setSearchText}
                        setFormat={browser.setFormat}
                        bottomInset={contentInset}
                    />
                )}
            </>
        );
    };

    return (
        <Screen>
            <View style={styles.header}>
                {selection.isActive ? (
                    <ScreenHeader
                        leading="close"
                        title={`${selection.selectedIds.size.toLocaleString()} selected`}
                        onLeadingPress={selection.clearSelection}
                        actions={<Chip label="Select All" onPress={selection.selectAll} />}
                    />
                ) : (
                    header
                )}
            </View>
            {!isEmpty && <AlbumToolbar {...toolbarProps} />}
            <View style={styles.inset}>{notice}</View>
            <View testID="album-results" aria-busy={albumWindow.isLoading} style={styles.results}>
                {renderContent()}
            </View>
            {selection.isActive && <SelectionBar selection={selection} list={filter.list} />}
        </Screen>
    );
};

const styles = StyleSheet.create({
    inset: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
    results: { flex: 1 },
    hidden: { opacity: 0, pointerEvents: 'none' },
    // One height for both headers, so that a long press does not shift the list.
    header: { minHeight: HOME_HEADER_HEIGHT, justifyContent: 'center' },
});
