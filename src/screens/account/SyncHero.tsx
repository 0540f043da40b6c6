import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AlbumSleeve, AppText, IconTile } from '../../components';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import type { CoverSource } from '../../types/album';

const COMPACT_WINDOW_WIDTH = 360;
const DOT_OPACITIES = [0.35, 0.65, 1];
/** The artist and title select the pattern. */
const ILLUSTRATION_COVER: CoverSource = { artist: 'Gatefold', title: 'Sync', coverUrl: null };

interface SyncHeroProps {
    title: string;
    message: string;
}

/** An album between a phone and a computer, above a heading. */
export const SyncHero = ({ title, message }: SyncHeroProps): ReactElement => {
    const styles = useStyles();
    const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
    const tileSize = isCompact ? 40 : 52;
    const dots = DOT_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.dot, { opacity }]} />
    ));
    return (
        <View style={styles.hero}>
            <View aria-hidden style={styles.illustration}>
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
            </View>
            <AppText role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
                {title}
            </AppText>
            <AppText color="textMuted" isCentered>
                {message}
            </AppText>
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        hero: { gap: SPACING.sm, paddingBottom: SPACING.sm },
        illustration: {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: SPACING.sm,
            paddingTop: SPACING.sm,
            paddingBottom: SPACING.lg,
        },
        dots: { flexDirection: 'row', gap: SPACING.xs },
        reversed: { flexDirection: 'row-reverse' },
        dot: { width: 4, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
    }),
);
