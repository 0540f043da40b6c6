import { createCellLayout } from '../../../src/screens/albumList/cellLayout';
import { SIZES } from '../../../src/theme';

const PHONE_GRID = { isGrid: true, listWidth: 390, columnCount: 2, gap: 16 };

/** Returns the left and right edge of each cell of the first row. */
const getCellEdges = (columnLayout, rightMargin) => {
    const { listPadding, getFrame } = createCellLayout(columnLayout, rightMargin);
    const columnWidth = (columnLayout.listWidth - 2 * listPadding) / columnLayout.columnCount;
    return Array.from({ length: columnLayout.columnCount }, (_, index) => {
        const left = listPadding + index * columnWidth + getFrame(index).marginLeft;
        return [left, left + getFrame(index).width];
    });
};

it.each([
    { rightMargin: 20, expectedEdges: [20, 187, 203, 370] },
    { rightMargin: 32, expectedEdges: [20, 181, 197, 358] },
])(
    'keeps the gap and the left margin beside a right margin of $rightMargin',
    ({ rightMargin, expectedEdges }) => {
        expect(getCellEdges(PHONE_GRID, rightMargin).flat()).toEqual(expectedEdges);
    },
);

it('counts a partly visible row as visible', () => {
    const { countVisibleCells } = createCellLayout(
        { ...PHONE_GRID, isGrid: false, columnCount: 1 },
        20,
    );

    expect(countVisibleCells(SIZES.row + 1)).toBe(2);
});
