import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ListPreferences } from '../types/settings';

/** Keeps enough rows loaded ahead of a fast scroll in a short window. */
const MIN_PAGE_HEIGHT = 1_296;

const LAYOUT_METRICS = {
    list: { minColumnCount: 1, minColumnWidth: 360, gap: 32, minRowHeight: 72 },
    grid: { minColumnCount: 2, minColumnWidth: 180, gap: 16, minRowHeight: 180 },
};

export interface ColumnLayout {
    isGrid: boolean;
    listWidth: number;
    columnCount: number;
    gap: number;
    /** A number of albums that more than fills the window. */
    pageSize: number;
}

export const useColumnLayout = (layout: ListPreferences['layout']): ColumnLayout => {
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const listWidth = width - insets.left - insets.right;
    return useMemo(() => {
        const { minColumnCount, minColumnWidth, gap, minRowHeight } = LAYOUT_METRICS[layout];
        const columnCount = Math.max(minColumnCount, Math.floor(listWidth / minColumnWidth));
        return {
            isGrid: layout === 'grid',
            listWidth,
            columnCount,
            gap,
            pageSize: columnCount * Math.ceil(Math.max(height, MIN_PAGE_HEIGHT) / minRowHeight),
        };
    }, [layout, listWidth, height]);
};
