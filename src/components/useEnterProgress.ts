import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING_CONFIG } from '../theme';

/** Returns a value that springs from 0 to 1 when the component mounts. */
export const useEnterProgress = (): SharedValue<number> => {
    const progress = useSharedValue(0);
    useEffect(() => {
        progress.set(withSpring(1, SPRING_CONFIG));
    }, [progress]);
    return progress;
};
