import { type ReactElement, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';

import { SIZES, SPACING, useTheme } from '../theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
    width?: DimensionValue;
    height: number;
    radius?: number;
}

export const Skeleton = ({ width = '100%', height, radius = 6 }: SkeletonProps): ReactElement => {
    const { colors } = useTheme();
    return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.fill }} />;
};

/** The placeholder of one AlbumRow. */
export const SkeletonRow = (): ReactElement => (
    <View style={styles.row}>
        <Skeleton width={SIZES.rowCover} height={SIZES.rowCover} radius={10} />
        <View style={styles.lines}>
            <Skeleton width="65%" height={13} />
            <Skeleton width="40%" height={11} />
        </View>
    </View>
);

export const SkeletonRows = ({ count = 6 }: { count?: number }): ReactElement => {
    const opacity = useSharedValue(1);
    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
    }, [opacity]);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    return (
        <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
            {Array.from({ length: count }, (_, index) => (
                <SkeletonRow key={index} />
            ))}
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 26, height: SIZES.row },
    lines: { flex: 1, gap: SPACING.sm },
});
