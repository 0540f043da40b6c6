import type { ReactElement, ReactNode, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import {
    Button,
    Chip,
    HOME_HEADER_HEIGHT,
    Screen,
    ScreenHeader,
    SkeletonRows,
    StateView,
    useKeyboardHeight,
} from '../../components';
import { SPACING } from '../../theme';
import { FORMAT_LABELS } from '../../utils/labels';
import { AlbumToolbar } from './AlbumToolbar';
import { LoadErrorView } from '../shared/LoadErrorView';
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

    const clearCriteria = (): void => {
        browser.setSearchText('');
        browser.setFormat(undefined);
    };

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
        if (hasNoMatches) {
            const {
                searchText,
                filter: { format },
            } = range.query;
            const subject = format ? `No ${FORMAT_LABELS[format]} albums` : 'No albums';
            return (
                <StateView
                    icon="search"
                    title="Nothing found"
                    message={
                        searchText
                            ? `${subject} here match “${searchText}”.`
                            : `${subject} here yet.`
                    }
                    bottomInset={contentInset}
                >
                    <Button variant="secondary" label="Show All Albums" onPress={clearCriteria} />
                </StateView>
            );
        }
        return (
            <VirtualAlbumList
                listRef={listRef}
                {...columnLayout}
                range={range}
                itemCount={itemCount}
                setVisibleIndex={albumWindow.setVisibleIndex}
                findLetterIndex={albumWindow.findLetterIndex}
                selectedIds={selection.selectedIds}
                toggleAlbum={selection.toggleAlbum}
                bottomInset={contentInset}
            />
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
    // One height for both headers, so that a long press does not shift the list.
    header: { minHeight: HOME_HEADER_HEIGHT, justifyContent: 'center' },
});
