import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, SectionLabel, StarRating } from '../../components';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { RADIUS, SIZES, SPACING } from '../../theme';
import { useAlbumFormContext } from './albumFormContext';
import { AlbumInput, AlbumSuggestions } from './AlbumInput';
import { DateField } from './DateField';
import { FieldRow } from './FieldRow';
import { GradeField } from './GradeField';

const RatingInput = (): ReactElement => (
    <Card isPadded={false} style={styles.rating}>
        <AppText variant="input">Rating</AppText>
        <Controller
            control={useAlbumFormContext().control}
            name="rating"
            render={({ field }) => <StarRating value={field.value} onChange={field.onChange} />}
        />
    </Card>
);

const GradeInput = ({
    name,
    label,
}: {
    name: 'mediaGrade' | 'sleeveGrade';
    label: string;
}): ReactElement => (
    <Controller
        control={useAlbumFormContext().control}
        name={name}
        render={({ field }) => (
            <GradeField label={label} value={field.value} onChange={field.onChange} />
        )}
    />
);

const PriceInputs = ({ isWish }: { isWish: boolean }): ReactElement => (
    <>
        {isWish && <AlbumInput name="maxPrice" label="Maximum price" inputMode="decimal" />}
        <View style={styles.priceRow}>
            <AlbumInput
                name="purchasePrice"
                label="Price"
                inputMode="decimal"
                style={styles.priceCell}
            />
            <AlbumInput
                name="currency"
                label="Currency"
                autoCapitalize="characters"
                autoCorrect={false}
                selectTextOnFocus
                style={styles.priceCell}
            />
        </View>
    </>
);

/** The personal fields that Settings shows. A hidden field keeps its value. */
export const PersonalInputs = (): ReactElement | null => {
    const { control } = useAlbumFormContext();
    const isWish = useWatch({ control, name: 'list' }) === 'wishlist';
    const visibleFields = useSettingsStore((state) => state.visibleFields);
    if (!Object.values(visibleFields).includes(true)) {
        return null;
    }
    return (
        <>
            <SectionLabel title={isWish ? 'Your wish' : 'Your copy'} />
            {visibleFields.rating && <RatingInput />}
            {visibleFields.price && <PriceInputs isWish={isWish} />}
            <FieldRow>
                {visibleFields.purchaseDate && (
                    <Controller
                        control={control}
                        name="purchaseDate"
                        render={({ field }) => (
                            <DateField
                                label="Purchased"
                                value={field.value}
                                onChange={field.onChange}
                            />
                        )}
                    />
                )}
                {visibleFields.store && (
                    <AlbumInput name="purchaseStore" label="Store" autoCapitalize="words" />
                )}
            </FieldRow>
            {visibleFields.store && <AlbumSuggestions name="purchaseStore" />}
            {visibleFields.grades && (
                <FieldRow>
                    <GradeInput name="mediaGrade" label="Media grade" />
                    <GradeInput name="sleeveGrade" label="Sleeve grade" />
                </FieldRow>
            )}
            {visibleFields.location && (
                <>
                    <AlbumInput name="storageLocation" label="Location" />
                    <AlbumSuggestions name="storageLocation" />
                </>
            )}
            {visibleFields.notes && <AlbumInput name="notes" label="Notes" multiline />}
        </>
    );
};

const styles = StyleSheet.create({
    rating: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        minHeight: SIZES.field,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.xs,
        paddingVertical: 6,
        borderRadius: RADIUS.field,
    },
    priceRow: { flexDirection: 'row', gap: SPACING.md },
    priceCell: { flex: 1 },
});
