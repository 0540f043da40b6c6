import type { ColumnLayout } from '../../hooks/useColumnLayout';
import { SIZES, SPACING } from '../../theme';

/** The position of a cell within its column. */
export interface CellFrame {
    width: number;
    marginLeft: number;
}

interface CellLayout {
    listPadding: number;
    getFrame(index: number): CellFrame;
    /** Returns an upper bound for the number of cells that a list shows when scrolled to the top. */
    countVisibleCells(visibleHeight: number): number;
}

/**
 * Leaves `rightMargin` free beside the last column. The cells make that room, because FlashList
 * measures and renders again when its own padding changes.
 */
export const createCellLayout = (
    { isGrid, listWidth, columnCount, gap }: ColumnLayout,
    rightMargin: number,
): CellLayout => {
    const listPadding = SPACING.screen - gap / 2;
    const columnWidth = (listWidth - 2 * listPadding) / columnCount;
    const width = (listWidth - SPACING.screen - rightMargin + gap) / columnCount - gap;
    const minHeight = isGrid ? width : SIZES.row;
    return {
        listPadding,
        getFrame: (index) => ({
            width,
            marginLeft: gap / 2 + (index % columnCount) * (width + gap - columnWidth),
        }),
        countVisibleCells: (visibleHeight) => columnCount * Math.ceil(visibleHeight / minHeight),
    };
};
