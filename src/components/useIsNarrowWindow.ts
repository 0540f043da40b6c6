import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH = 350;

export const useIsNarrowWindow = (): boolean =>
    useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
