import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumSleeve, AppPressable, AppText, Icon, IconTile } from '../../../components';
import { createThemedStyles, RADIUS, SIZES, SPACING } from '../../../theme';
import type { Album } from '../../../types/album';

interface VersionCardProps {
    label: string;
    album: Album;
    isSelected: boolean;
    onPress(): void;
}

/** The selectable heading of one column of a comparison. */
export const VersionCard = ({
    label,
    album,
    isSelected,
    onPress,
}: VersionCardProps): ReactElement => {
    const styles = useStyles();
    const editTime = format(album.updatedAt, 'MMM d, p');
    return (
        <AppPressable
            role="radio"
            aria-label={`${label}, ${editTime}`}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.card, isSelected && styles.selected]}
        >
            <View style={styles.artwork}>
                {album.deleted ? (
                    <IconTile icon="trash-outline" tone="danger" size={SIZES.rowCover} />
                ) : (
                    <AlbumSleeve album={album} format={album.format} size={SIZES.rowCover} />
                )}
                <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    color={isSelected ? 'accent' : 'inactive'}
                />
            </View>
            <AppText variant="rowTitle">{label}</AppText>
            <AppText variant="caption" color="textMuted">
                {editTime}
            </AppText>
        </AppPressable>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        card: {
            flex: 1,
            padding: SPACING.md,
            borderRadius: RADIUS.card,
            borderWidth: 2,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        selected: { borderColor: colors.accent },
        artwork: {
            flexDirection: 'row',
            alignItems: 'flex-start',
            justifyContent: 'space-between',
            marginBottom: SPACING.md,
        },
    }),
);
