import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createThemedStyles, RADIUS, SPRING_CONFIG } from '../theme';

const THUMB_TRAVEL = 20;

interface ToggleProps {
    isOn: boolean;
}

/** The indicator of a ToggleRow, where the whole row is the touch target. */
export const Toggle = ({ isOn }: ToggleProps): ReactElement => {
    const styles = useStyles();
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
    }));
    return (
        <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        track: {
            width: 50,
            padding: 3,
            borderRadius: RADIUS.pill,
            backgroundColor: colors.inactive,
        },
        trackOn: { backgroundColor: colors.accent },
        thumb: {
            width: 24,
            height: 24,
            borderRadius: RADIUS.pill,
            backgroundColor: colors.toggleThumb,
        },
    }),
);
