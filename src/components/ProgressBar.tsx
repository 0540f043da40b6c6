import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, RADIUS } from '../theme';

interface ProgressBarProps {
    /** The accessible name. */
    label: string;
    /** From 0 to 1. */
    progress: number;
}

export const ProgressBar = ({ label, progress }: ProgressBarProps): ReactElement => {
    const styles = useStyles();
    const percentage = Math.round(100 * Math.min(progress || 0, 1));
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.track}
        >
            <View style={[styles.indicator, { width: `${percentage}%` }]} />
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        track: { alignSelf: 'stretch', borderRadius: RADIUS.pill, backgroundColor: colors.fill },
        indicator: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
    }),
);
