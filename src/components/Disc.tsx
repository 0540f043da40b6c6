import { Image, type ImageStyle } from 'react-native';
import { memo, type ReactElement } from 'react';

import type { AlbumFormat } from '../types/album';

const DISC_IMAGES: Record<AlbumFormat, { small: number; large: number }> = {
    cd: {
        small: require('../../assets/discs/cd-small.png'),
        large: require('../../assets/discs/cd-large.png'),
    },
    vinyl: {
        small: require('../../assets/discs/vinyl-small.png'),
        large: require('../../assets/discs/vinyl-large.png'),
    },
};

const MAX_SMALL_SIZE = 64;

interface DiscProps {
    format: AlbumFormat;
    size: number;
    style?: ImageStyle;
}

export const Disc = memo(function Disc({ format, size, style }: DiscProps): ReactElement {
    return (
        <Image
            accessibilityLabel=""
            source={DISC_IMAGES[format][size <= MAX_SMALL_SIZE ? 'small' : 'large']}
            fadeDuration={0}
            style={[{ width: size, height: size }, style]}
        />
    );
});
