import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AlbumSleeve, AppPressable, AppText } from '../../components';
import { SPACING, type TextVariant } from '../../theme';
import type { AlbumFormat, CoverSource } from '../../types/album';

const LONG_TITLE_LENGTH = 40;
const VERY_LONG_TITLE_LENGTH = 90;

const getTitleVariant = ({ length }: string): TextVariant => {
    if (length > VERY_LONG_TITLE_LENGTH) {
        return 'subheading';
    }
    return length > LONG_TITLE_LENGTH ? 'heading' : 'title';
};

interface AlbumHeroProps {
    album: CoverSource;
    format: AlbumFormat;
    /** The line below the artist. */
    details: string;
    maxCoverSize?: number;
    onCoverPress?: () => void;
    onArtistPress?: () => void;
}

export const AlbumHero = ({
    album,
    format,
    details,
    maxCoverSize = 260,
    onCoverPress,
    onArtistPress,
}: AlbumHeroProps): ReactElement => {
    const { width } = useWindowDimensions();
    const sleeve = (
        <AlbumSleeve
            isHero
            album={album}
            format={format}
            size={Math.min(maxCoverSize, Math.round(width * 0.52))}
        />
    );
    const artist = (
        <AppText variant="subheading" color="accent" isCentered>
            {album.artist}
        </AppText>
    );

    return (
        <View style={styles.hero}>
            {onCoverPress ? (
                <AppPressable aria-label="View cover" onPress={onCoverPress}>
                    {sleeve}
                </AppPressable>
            ) : (
                sleeve
            )}
            <AppText
                role="heading"
                variant={getTitleVariant(album.title)}
                isCentered
                style={styles.title}
            >
                {album.title}
            </AppText>
            {onArtistPress ? (
                <AppPressable
                    aria-label={`Albums by ${album.artist}`}
                    onPress={onArtistPress}
                    style={styles.artistButton}
                >
                    {artist}
                </AppPressable>
            ) : (
                artist
            )}
            <AppText variant="secondary" color="textMuted" isCentered>
                {details}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    hero: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
    title: { maxWidth: '100%', marginTop: SPACING.lg },
    // The padding makes the target 44 high without moving the text.
    artistButton: { maxWidth: '100%', padding: 11, marginVertical: -11 },
});
