import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import type { CoverSource } from '../types/album';
import { getCoverPattern } from '../utils/coverPattern';
import { CoverUriContext } from './AlbumCover';

/** 60% opacity: the least that keeps `text` at 4.5:1 over an all-white or all-black cover. */
const SCRIM_ALPHA_HEX = '99';

interface CoverBackdropProps {
    album: CoverSource;
}

/** The blurred cover, fading into the background. Pass it to the `backdrop` prop of Screen. */
export const CoverBackdrop = ({ album }: CoverBackdropProps): ReactElement => {
    const { colors } = useTheme();
    const getCoverUri = useContext(CoverUriContext);
    const uri = getCoverUri(album);
    const { backgroundColor, layers } = getCoverPattern(album.artist, album.title);
    const scrimColor = `${colors.background}${SCRIM_ALPHA_HEX}`;
    return (
        <View style={styles.backdrop}>
            <LinearGradient
                colors={[backgroundColor, layers[0]?.color ?? backgroundColor]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 0.6 }}
                style={StyleSheet.absoluteFill}
            />
            {!!uri && (
                <Image
                    accessibilityLabel=""
                    source={{ uri }}
                    blurRadius={50}
                    transition={250}
                    style={styles.image}
                />
            )}
            <LinearGradient
                colors={[scrimColor, scrimColor, colors.background]}
                locations={[0, 0.35, 0.97]}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    backdrop: { height: 360, overflow: 'hidden' },
    // The overscan hides the translucent edge of the blur.
    image: { position: 'absolute', top: -80, right: -80, bottom: -80, left: -80 },
});
