import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withSpring,
} from 'react-native-reanimated';

import { createThemedStyles } from '../theme';
import type { AlbumFormat, CoverSource } from '../types/album';
import { AlbumCover, getCoverRadius } from './AlbumCover';
import { Disc } from './Disc';

// Fractions of the cover's size.
const DISC_DIAMETER = 0.94;
const ROW_DISC_OFFSET = 0.25;
const HERO_DISC_OFFSET = 0.42;

const SLIDE_DELAY_MS = 200;
const SLIDE_SPRING_CONFIG = { duration: 550, dampingRatio: 0.9 };

interface SlideOutProps {
    distance: number;
    children: ReactNode;
}

const SlideOut = ({ distance, children }: SlideOutProps): ReactElement => {
    const translateX = useSharedValue(-distance);
    useEffect(() => {
        translateX.set(withDelay(SLIDE_DELAY_MS, withSpring(0, SLIDE_SPRING_CONFIG)));
    }, [translateX]);
    const style = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
    return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
};

interface AlbumSleeveProps {
    album: CoverSource;
    format: AlbumFormat;
    /** The side of the cover. The disc adds to the width. */
    size: number;
    /** Adds a shadow, and slides the disc further out on mount. */
    isHero?: boolean;
}

/** A cover with its disc showing from behind. */
export const AlbumSleeve = ({
    album,
    format,
    size,
    isHero = false,
}: AlbumSleeveProps): ReactElement => {
    const styles = useStyles();
    const discOffset = Math.round(size * (isHero ? HERO_DISC_OFFSET : ROW_DISC_OFFSET));
    const disc = (
        <Disc format={format} size={Math.round(size * DISC_DIAMETER)} style={styles.disc} />
    );
    const cover = <AlbumCover album={album} size={size} />;
    return (
        <View style={{ width: size + discOffset }}>
            {isHero ? <SlideOut distance={discOffset}>{disc}</SlideOut> : disc}
            {isHero ? (
                <View style={[styles.shadow, { width: size, borderRadius: getCoverRadius(size) }]}>
                    {cover}
                </View>
            ) : (
                cover
            )}
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        disc: { position: 'absolute', top: `${50 * (1 - DISC_DIAMETER)}%`, right: 0 },
        shadow: { boxShadow: `0 10px 28px ${colors.shadow}` },
    }),
);
