import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, type IconName, ListRow, StarRating } from '../../components';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { SPACING } from '../../theme';
import type { Album } from '../../types/album';
import { formatDate, formatGrades, joinDetails } from '../../utils/labels';
import { formatPrice } from '../../utils/price';

const IconLine = ({ icon, text }: { icon: IconName; text: string }): ReactElement => (
    <View style={styles.iconLine}>
        <Icon name={icon} size={15} color="textMuted" />
        <AppText variant="secondary" color="textMuted" style={styles.lineText}>
            {text}
        </AppText>
    </View>
);

interface PersonalCardProps {
    album: Album;
    onEdit: () => void;
}

/** The personal fields that have a value and that Settings shows. */
export const PersonalCard = ({ album, onEdit }: PersonalCardProps): ReactElement | null => {
    const visibleFields = useSettingsStore((state) => state.visibleFields);
    const isWish = album.list === 'wishlist';

    const hasRating = visibleFields.rating && album.rating !== null;
    const notes = visibleFields.notes && album.notes;
    const maxPrice = visibleFields.price && isWish && album.maxPrice;
    const grades = visibleFields.grades && formatGrades(album);
    const condition = joinDetails([grades, visibleFields.location && album.storageLocation]);
    const purchase = joinDetails([
        visibleFields.price &&
            album.purchasePrice &&
            formatPrice(album.purchasePrice, album.currency),
        visibleFields.store && album.purchaseStore,
        visibleFields.purchaseDate && album.purchaseDate && formatDate(album.purchaseDate),
    ]);

    if (!Object.values(visibleFields).includes(true)) {
        return null;
    }
    if (![hasRating, notes, maxPrice, condition, purchase].some(Boolean)) {
        return (
            <Card isPadded={false}>
                <ListRow
                    icon={isWish ? 'pricetag-outline' : 'star-outline'}
                    title={isWish ? 'About this wish' : 'About your copy'}
                    subtitle={
                        isWish
                            ? 'Add a maximum price or notes'
                            : 'Add a rating, grade, price or notes'
                    }
                    onPress={onEdit}
                />
            </Card>
        );
    }
    return (
        <Card style={styles.card}>
            {(hasRating || !!condition) && (
                <View style={styles.row}>
                    {hasRating && <StarRating value={album.rating} />}
                    {!!condition && (
                        <IconLine
                            icon={grades ? 'disc-outline' : 'location-outline'}
                            text={condition}
                        />
                    )}
                </View>
            )}
            {!!maxPrice && (
                <View style={styles.row}>
                    <AppText color="textMuted">Maximum price</AppText>
                    <AppText variant="subheading" color="accent" isTabular>
                        {formatPrice(maxPrice, album.currency)}
                    </AppText>
                </View>
            )}
            {!!notes && <AppText selectable>{notes}</AppText>}
            {!!purchase && <IconLine icon="pricetag-outline" text={purchase} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: SPACING.sm },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: SPACING.sm,
    },
    iconLine: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
    lineText: { flexShrink: 1 },
});
