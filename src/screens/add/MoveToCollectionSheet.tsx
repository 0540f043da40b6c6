import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { AppText, Button, FormTextField, Sheet } from '../../components';
import { useConfirmDiscard } from '../../hooks/useDiscardPrompt';
import { useLocale } from '../../hooks/useLocale';
import { useUndoableUpdate } from '../../hooks/useUndoableUpdate';
import type { Album } from '../../types/album';
import { formatPrice } from '../../utils/price';
import {
    createPurchaseSchema,
    getPurchaseFormValues,
    type Purchase,
} from '../../utils/purchaseForm';
import { GradeFields, PurchaseDateField } from '../albumForm/CopyFields';
import { FieldRow } from '../albumForm/FieldRow';
import { SuggestionChips } from '../albumForm/SuggestionChips';

interface PurchaseFormProps {
    album: Album;
    onDirtyChange: (isDirty: boolean) => void;
    onSubmit: (purchase?: Purchase) => Promise<void>;
}

const PurchaseForm = ({ album, onDirtyChange, onSubmit }: PurchaseFormProps): ReactElement => {
    const { decimalSeparator } = useLocale();
    const form = useForm({
        resolver: zodResolver(createPurchaseSchema(decimalSeparator)),
        defaultValues: getPurchaseFormValues(album, decimalSeparator),
    });
    const { control, formState, handleSubmit, setValue } = form;
    const storeText = useWatch({ control, name: 'purchaseStore' });
    const { isDirty, isSubmitting } = formState;

    useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

    return (
        <FormProvider {...form}>
            <AppText color="textMuted" numberOfLines={3}>
                Add what you know about your copy of “{album.title}”. All of it is optional.
            </AppText>
            <FieldRow>
                <FormTextField
                    control={control}
                    name="purchasePrice"
                    label={`Price (${album.currency})`}
                    hint={
                        album.maxPrice
                            ? `Your maximum: ${formatPrice(album.maxPrice, album.currency)}`
                            : undefined
                    }
                    inputMode="decimal"
                />
                <PurchaseDateField />
            </FieldRow>
            <FormTextField
                control={control}
                name="purchaseStore"
                label="Store"
                autoCapitalize="words"
                returnKeyType="done"
            />
            <SuggestionChips
                field="purchaseStore"
                value={storeText}
                onSelect={(store) => setValue('purchaseStore', store, { shouldDirty: true })}
            />
            <GradeFields />
            <Button
                label="Save and Move"
                isLoading={isSubmitting}
                onPress={handleSubmit((purchase) => onSubmit(purchase))}
            />
            <Button variant="text" label="Move Without Details" onPress={onSubmit} />
        </FormProvider>
    );
};

interface MoveToCollectionSheetProps {
    album: Album;
    isOpen: boolean;
    onClose: () => void;
}

export const MoveToCollectionSheet = ({
    album,
    isOpen,
    onClose,
}: MoveToCollectionSheetProps): ReactElement => {
    const updateAlbums = useUndoableUpdate();
    const confirmDiscard = useConfirmDiscard();
    const [isDirty, setIsDirty] = useState(false);

    const moveAlbum = async (purchase?: Purchase): Promise<void> => {
        const changes = { ...purchase, list: 'collection' } as const;
        if (await updateAlbums([album.id], () => changes, 'Moved to Collection')) {
            onClose();
        }
    };

    const dismissSheet = async (): Promise<void> => {
        if (!isDirty || (await confirmDiscard())) {
            onClose();
        }
    };

    return (
        <Sheet isOpen={isOpen} title="Move to Collection" onClose={dismissSheet}>
            <PurchaseForm album={album} onDirtyChange={setIsDirty} onSubmit={moveAlbum} />
        </Sheet>
    );
};
