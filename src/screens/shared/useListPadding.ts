import { useWindowDimensions } from 'react-native';

import { useBottomInset } from '../../components';
import { SIZES, SPACING } from '../../theme';

/** Returns the content padding that lines a full-width list up with ScreenBody. */
export const useListPadding = (): { paddingHorizontal: number; paddingBottom: number } => {
    const { width } = useWindowDimensions();
    return {
        paddingHorizontal: SPACING.screen + Math.max(0, width - SIZES.maxContentWidth) / 2,
        paddingBottom: useBottomInset(),
    };
};
