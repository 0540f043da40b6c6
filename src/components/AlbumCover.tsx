import { Image } from 'expo-image';
import { createContext, type ReactElement, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { createThemedStyles } from '../theme';
import type { CoverSource } from '../types/album';
import { COVER_PATTERN_SIZE, getCoverPattern } from '../utils/coverPattern';

const FADE_DURATION_MS = 180;
const VIEW_BOX = `0 0 ${COVER_PATTERN_SIZE} ${COVER_PATTERN_SIZE}`;

/** Provides the function that maps an album to its image URI, or to null if it has no cover. */
export const CoverUriContext = createContext((album: CoverSource): string | null => album.coverUrl);

export const getCoverRadius = (size: number): number => (size < 100 ? 10 : 14);

interface AlbumCoverProps {
    album: CoverSource;
    size: number;
    radius?: number;
    contentFit?: 'cover' | 'contain';
}

/** The cover image, or a geometric pattern when it is missing or fails to load. */
export const AlbumCover = ({ album, size, radius, contentFit }: AlbumCoverProps): ReactElement => {
    const styles = useStyles();
    const getCoverUri = useContext(CoverUriContext);
    const [failedUri, setFailedUri] = useState<string | null>(null);
    const uri = getCoverUri(album);
    const shape = { width: size, height: size, borderRadius: radius ?? getCoverRadius(size) };

    if (uri && uri !== failedUri) {
        return (
            <Image
                accessibilityLabel=""
                testID="cover-image"
                source={{ uri }}
                recyclingKey={uri}
                cachePolicy="memory-disk"
                contentFit={contentFit}
                transition={FADE_DURATION_MS}
                onError={() => setFailedUri(uri)}
                style={[styles.image, shape]}
            />
        );
    }

    const { backgroundColor, layers } = getCoverPattern(album.artist, album.title);
    return (
        <View testID="cover-pattern" style={[styles.pattern, shape, { backgroundColor }]}>
            <Svg width={size} height={size} viewBox={VIEW_BOX}>
                {layers.map(({ path, color }, index) => (
                    <Path key={index} d={path} fill={color} />
                ))}
            </Svg>
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        image: { backgroundColor: colors.border },
        pattern: { overflow: 'hidden' },
    }),
);
