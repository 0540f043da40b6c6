import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumSleeve, IconTile } from '../../components';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import type { CoverSource } from '../../types/album';
import { Hero, type HeroText } from '../shared/Hero';
import { useIsCompactWindow } from '../shared/useIsCompactWindow';

const DOT_OPACITIES = [0.35, 0.65, 1];
/** The artist and title select the pattern. */
const ILLUSTRATION_COVER: CoverSource = { artist: 'Gatefold', title: 'Sync', coverUrl: null };

/** An album between a phone and a computer, above a heading. */
export const SyncHero = (text: HeroText): ReactElement => {
    const styles = useStyles();
    const isCompact = useIsCompactWindow();
    const tileSize = isCompact ? 40 : 52;
    const dots = DOT_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.dot, { opacity }]} />
    ));
    return (
        <Hero {...text}>
            <IconTile icon="phone-portrait-outline" size={tileSize} />
            <View style={styles.dots}>{dots}</View>
            <AlbumSleeve
                isHero
                album={ILLUSTRATION_COVER}
                format="vinyl"
                size={isCompact ? 76 : 108}
            />
            <View style={[styles.dots, styles.reversed]}>{dots}</View>
            <IconTile icon="desktop-outline" size={tileSize} />
        </Hero>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        dots: { flexDirection: 'row', gap: SPACING.xs, marginHorizontal: SPACING.sm },
        reversed: { flexDirection: 'row-reverse' },
        dot: { width: 4, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
    }),
);
