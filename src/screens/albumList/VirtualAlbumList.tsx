import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
    memo,
    type ReactElement,
    type RefObject,
    useCallback,
    useDeferredValue,
    useMemo,
    useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RenderBoundary } from '../../components';
import type { AlbumSelection } from '../../hooks/useAlbumSelection';
import type { AlbumRange, AlbumWindow } from '../../hooks/useAlbumWindow';
import { useFeedback } from '../../hooks/useFeedback';
import type { ColumnLayout } from '../../hooks/useColumnLayout';
import { SPACING } from '../../theme';
import type { AlbumListItem } from '../../types/albumList';
import { AlbumCell } from './AlbumCell';
import { ALPHABET_INDEX_WIDTH, AlphabetIndex } from './AlphabetIndex';
import { createCellLayout } from './cellLayout';

const MIN_INDEXED_ITEM_COUNT = 10;
const DRAW_DISTANCE = 160;
const POSITION_MAINTENANCE = { disabled: true };
/** By default FlashList mounts two rows per layout pass. It mounts only visible rows either way. */
const INITIAL_DRAW_PROPS = { initialDrawBatchSize: 16 };

/** Null stands for an album that is not loaded. */
type CellItem = AlbumListItem | null;

export type AlbumListHandle = FlashListRef<CellItem>;

const buildCellItems = ({ offset, items }: AlbumRange, itemCount: number): CellItem[] => {
    const cellItems = Array<CellItem>(itemCount).fill(null);
    cellItems.splice(offset, items.length, ...items);
    return cellItems;
};

interface VirtualAlbumListProps
    extends
        Pick<AlbumWindow, 'itemCount' | 'setVisibleIndex' | 'findLetterIndex'>,
        Pick<AlbumSelection, 'selectedIds' | 'toggleAlbum'> {
    columnLayout: ColumnLayout;
    listRef: RefObject<AlbumListHandle | null>;
    range: AlbumRange;
    /** The height that the tab bar or the keyboard covers. */
    bottomInset: number;
}

/** A list with one cell per matching album. Cells outside `range` are skeletons. */
export const VirtualAlbumList = memo(function VirtualAlbumList({
    listRef,
    range,
    itemCount,
    setVisibleIndex,
    findLetterIndex,
    selectedIds,
    toggleAlbum,
    columnLayout,
    bottomInset,
}: VirtualAlbumListProps): ReactElement {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { showError } = useFeedback();
    const { isGrid, columnCount } = columnLayout;
    const { query } = range;
    const { searchText, sortKey, sortDirection } = query;

    const hasAlphabetIndex =
        (sortKey === 'artist' || sortKey === 'title') &&
        !searchText &&
        itemCount >= MIN_INDEXED_ITEM_COUNT;
    const rightMargin = hasAlphabetIndex ? ALPHABET_INDEX_WIDTH : SPACING.screen;
    const { listPadding, getFrame, countVisibleCells } = useMemo(
        () => createCellLayout(columnLayout, rightMargin),
        [columnLayout, rightMargin],
    );
    // FlashList lays out every added index, so the list grows past its loaded rows in a later render.
    const deferredItemCount = useDeferredValue(itemCount);
    const cellCount = Math.min(
        itemCount,
        Math.max(deferredItemCount, range.offset + range.items.length),
    );
    const cellItems = useMemo(() => buildCellItems(range, cellCount), [range, cellCount]);

    // A new query updates the visible cells first. The others follow in a second render.
    const isQueryNew = useDeferredValue(query) !== query;
    const [listHeight, setListHeight] = useState(Infinity);
    const visibleHeight = listHeight - bottomInset;
    const updatedCellCount = isQueryNew ? countVisibleCells(visibleHeight) : Infinity;

    const openAlbum = useCallback(
        (albumId: string) => navigation.navigate('AlbumDetail', { albumId }),
        [navigation],
    );

    const renderItem = useCallback<ListRenderItem<CellItem>>(
        ({ item, index }) => (
            <RenderBoundary isFrozen={index >= updatedCellCount}>
                <AlbumCell
                    item={item}
                    criteria={query}
                    isGrid={isGrid}
                    selectedIds={selectedIds}
                    frame={getFrame(index)}
                    onOpen={openAlbum}
                    onToggle={toggleAlbum}
                />
            </RenderBoundary>
        ),
        [updatedCellCount, query, isGrid, selectedIds, getFrame, openAlbum, toggleAlbum],
    );

    const reportVisibleIndex = (): void =>
        setVisibleIndex(listRef.current?.getFirstVisibleIndex() ?? 0);

    const scrollToLetter = async (letter: string): Promise<void> => {
        const index = Math.min(await findLetterIndex(query, letter), itemCount - 1);
        setVisibleIndex(index);
        await listRef.current?.scrollToIndex({ index, animated: false });
    };

    return (
        <View
            onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
            style={styles.container}
        >
            <FlashList
                // Cell heights that were measured in one layout do not apply to another.
                key={`${isGrid}-${columnCount}`}
                ref={listRef}
                testID="album-list"
                data={cellItems}
                renderItem={renderItem}
                numColumns={columnCount}
                drawDistance={isQueryNew ? 0 : DRAW_DISTANCE}
                overrideProps={INITIAL_DRAW_PROPS}
                // iOS ignores the status bar tap when several scroll views accept it.
                scrollsToTop={isFocused}
                maintainVisibleContentPosition={POSITION_MAINTENANCE}
                onScrollBeginDrag={() => Keyboard.dismiss()}
                keyboardShouldPersistTaps="handled"
                showsVerticalScrollIndicator={!hasAlphabetIndex}
                onLoad={reportVisibleIndex}
                onScroll={reportVisibleIndex}
                contentContainerStyle={{
                    paddingHorizontal: listPadding,
                    paddingBottom: bottomInset,
                }}
            />
            <AlphabetIndex
                isVisible={hasAlphabetIndex}
                isDescending={sortDirection === 'descending'}
                bottomInset={bottomInset}
                onSelect={(letter) => scrollToLetter(letter).catch(showError)}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    container: { flex: 1 },
});
