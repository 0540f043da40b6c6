import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AlbumCover, AlbumSleeve } from '../../components';
import { createThemedStyles, RADIUS } from '../../theme';
import type { AlbumFormat, CoverSource } from '../../types/album';
import { Hero, type HeroText } from '../shared/Hero';

type HeroAlbum = CoverSource & { format: AlbumFormat };

interface TransferHeroProps extends HeroText {
    albums?: HeroAlbum[];
}

const MAX_COVER_SIZE = 124;

/** Without a cover URL, each draws the pattern that its title selects. */
const DECORATIVE_ALBUMS = ['Disco', 'Soul', 'Jazz', 'Gospel'].map((title): HeroAlbum => ({
    artist: 'Gatefold',
    title,
    coverUrl: null,
    format: 'vinyl',
}));

/** A row of overlapping sleeves above a heading. */
export const TransferHero = ({ title, message, albums = [] }: TransferHeroProps): ReactElement => {
    const styles = useStyles();
    const size = Math.min(MAX_COVER_SIZE, Math.round(useWindowDimensions().height / 7.5));
    const [lastAlbum, ...otherAlbums] = albums.length > 0 ? albums : DECORATIVE_ALBUMS;
    return (
        <Hero title={title} message={message}>
            {otherAlbums.map((album, index) => {
                const coverSize = size * (1 - 0.11 * (otherAlbums.length - index));
                return (
                    <View
                        key={index}
                        style={[styles.cover, { marginRight: size * 0.3 - coverSize }]}
                    >
                        <AlbumCover album={album} size={coverSize} radius={RADIUS.tile} />
                    </View>
                );
            })}
            {lastAlbum && (
                <AlbumSleeve album={lastAlbum} format={lastAlbum.format} size={size} isHero />
            )}
        </Hero>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        cover: { borderRadius: RADIUS.tile, boxShadow: `0 6px 16px ${colors.shadow}` },
    }),
);
