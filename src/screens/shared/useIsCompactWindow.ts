import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW = { width: 380, height: 760 };

/** Whether the window is too small for full-size illustrations and titles. */
export const useIsCompactWindow = (): boolean => {
    const { width, height } = useWindowDimensions();
    return width < MIN_REGULAR_WINDOW.width || height < MIN_REGULAR_WINDOW.height;
};
