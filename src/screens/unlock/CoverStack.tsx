import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumCover, getCoverRadius, Icon } from '../../components';
import { useFeaturedCovers } from '../../hooks/useFeaturedCovers';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';

/** In drawing order. `offset` is a fraction of the cover size. */
const COVER_LAYOUTS = [
    { coverIndex: 1, offset: -0.62, rotate: '-12deg', scale: 0.8 },
    { coverIndex: 2, offset: 0.62, rotate: '12deg', scale: 0.8 },
    { coverIndex: 0, offset: 0, rotate: '0deg', scale: 1 },
];

interface CoverStackProps {
    size: number;
    hasCheckmark: boolean;
}

/** The user's own covers. Patterns fill in for a collection of fewer than three albums. */
export const CoverStack = ({ size, hasCheckmark }: CoverStackProps): ReactElement => {
    const styles = useStyles();
    const covers = useFeaturedCovers(COVER_LAYOUTS.length);
    return (
        <View style={[styles.stack, { width: size, height: size }]}>
            {covers &&
                COVER_LAYOUTS.map(({ coverIndex, offset, rotate, scale }) => (
                    <View
                        key={coverIndex}
                        style={[
                            styles.cover,
                            {
                                borderRadius: getCoverRadius(size),
                                transform: [{ translateX: offset * size }, { rotate }, { scale }],
                            },
                        ]}
                    >
                        <AlbumCover
                            album={
                                covers[coverIndex] ?? {
                                    artist: 'Gatefold',
                                    title: `Side ${coverIndex + 1}`,
                                    coverUrl: null,
                                }
                            }
                            size={size}
                        />
                    </View>
                ))}
            {hasCheckmark && (
                <View style={styles.checkmark}>
                    <Icon name="checkmark-sharp" size={26} color="background" />
                </View>
            )}
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        stack: { alignItems: 'center', marginBottom: SPACING.xs },
        cover: { position: 'absolute', boxShadow: `0 10px 28px ${colors.shadow}` },
        checkmark: {
            position: 'absolute',
            bottom: -SPACING.screen,
            alignItems: 'center',
            justifyContent: 'center',
            width: 52,
            height: 52,
            borderRadius: RADIUS.pill,
            borderWidth: 4,
            borderColor: colors.background,
            backgroundColor: colors.success,
        },
    }),
);
