import type { ReactElement } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText, Card, SectionLabel, StarRating } from '../../components';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { RADIUS, SIZES, SPACING } from '../../theme';
import { useIsCompactWindow } from '../shared/useIsCompactWindow';
import { useAlbumFormContext } from './albumFormContext';
import { AlbumInput, AlbumSuggestions } from './AlbumInput';
import { GradeFields, PurchaseDateField } from './CopyFields';
import { FieldRow } from './FieldRow';

const RatingInput = (): ReactElement => (
    <Card isPadded={false} style={styles.rating}>
        <AppText variant={useIsCompactWindow() ? 'caption' : 'input'}>Rating</AppText>
        <Controller
            control={useAlbumFormContext().control}
            name="rating"
            render={({ field }) => <StarRating value={field.value} onChange={field.onChange} />}
        />
    </Card>
);

const MaxPriceInput = (): ReactElement => (
    <AlbumInput name="maxPrice" label="Maximum price" inputMode="decimal" />
);

const PriceInput = (): ReactElement => (
    <AlbumInput name="purchasePrice" label="Price" inputMode="decimal" />
);

/** A price input with the album's currency beside it. */
const CurrencyRow = ({ children }: { children: ReactElement }): ReactElement => (
    <FieldRow hasShortValues>
        {children}
        <AlbumInput
            name="currency"
            label="Currency"
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
        />
    </FieldRow>
);

/** The date, store, grades and location of an owned copy. */
const CopyInputs = (): ReactElement => {
    const visibleFields = useSettingsStore((state) => state.visibleFields);
    return (
        <>
            <FieldRow>
                {visibleFields.purchaseDate && <PurchaseDateField />}
                {visibleFields.store && (
                    <AlbumInput name="purchaseStore" label="Store" autoCapitalize="words" />
                )}
            </FieldRow>
            {visibleFields.store && <AlbumSuggestions name="purchaseStore" />}
            {visibleFields.grades && <GradeFields />}
            {visibleFields.location && (
                <>
                    <AlbumInput name="storageLocation" label="Location" />
                    <AlbumSuggestions name="storageLocation" />
                </>
            )}
        </>
    );
};

/** The personal fields that Settings shows. A hidden field keeps its value. */
export const PersonalInputs = (): ReactElement => {
    const { control } = useAlbumFormContext();
    const isWish = useWatch({ control, name: 'list' }) === 'wishlist';
    const { dirtyFields } = useFormState({ control, name: 'maxPrice' });
    const { rating, notes, price, ...copyFields } = useSettingsStore(
        (state) => state.visibleFields,
    );
    const hasWishFields = rating || notes || price;
    const hasCopyFields = price || Object.values(copyFields).includes(true);
    const notesInput = notes && <AlbumInput name="notes" label="Notes" multiline />;

    if (isWish) {
        return (
            <>
                {hasWishFields && <SectionLabel title="Your wish" />}
                {rating && <RatingInput />}
                {price && (
                    <CurrencyRow>
                        <MaxPriceInput />
                    </CurrencyRow>
                )}
                {notesInput}
                {hasCopyFields && <SectionLabel title="Once you own it" />}
                {price && <PriceInput />}
                <CopyInputs />
            </>
        );
    }
    return (
        <>
            {(hasWishFields || hasCopyFields) && <SectionLabel title="Your copy" />}
            {rating && <RatingInput />}
            {price && (
                <CurrencyRow>
                    <PriceInput />
                </CurrencyRow>
            )}
            {/* A value typed before the list changed is still validated, so it stays visible. */}
            {dirtyFields.maxPrice && <MaxPriceInput />}
            <CopyInputs />
            {notesInput}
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
        paddingRight: 2,
        paddingVertical: 6,
        borderRadius: RADIUS.field,
    },
});
