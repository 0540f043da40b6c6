import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ListPreferences } from '../types/settings';

const LAYOUT_METRICS = {
    list: { minColumnCount: 1, minColumnWidth: 360, gap: 32, rowsPerPage: 18 },
    grid: { minColumnCount: 2, minColumnWidth: 180, gap: 16, rowsPerPage: 8 },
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
    const listWidth = useWindowDimensions().width - insets.left - insets.right;
    return useMemo(() => {
        const { minColumnCount, minColumnWidth, gap, rowsPerPage } = LAYOUT_METRICS[layout];
        const columnCount = Math.max(minColumnCount, Math.floor(listWidth / minColumnWidth));
        return {
            isGrid: layout === 'grid',
            listWidth,
            columnCount,
            gap,
            pageSize: columnCount * rowsPerPage,
        };
    }, [layout, listWidth]);
};
