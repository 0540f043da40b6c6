import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';

import { Button, LIST_OPTIONS, Screen, ScreenHeader, SegmentedControl } from '../../components';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useLocale } from '../../hooks/useLocale';
import type { AlbumDraft } from '../../types/album';
import { createAlbumFormSchema, getAlbumFormValues } from '../../utils/albumForm';
import { sortTracks } from '../../utils/trackEditing';
import { CoverEditor } from './CoverEditor';
import { PersonalInputs } from './PersonalInputs';
import { MainInputs, PressingInputs } from './ReleaseInputs';
import { TrackEditor } from './TrackEditor';

interface AlbumFormProps {
    initialDraft: AlbumDraft;
    isNew?: boolean;
    /** Resolves with whether `draft` was saved. The form keeps its values if it was not. */
    onSubmit: (draft: AlbumDraft) => Promise<boolean>;
    onSaved: (draft: AlbumDraft) => void;
}

export const AlbumForm = ({
    initialDraft,
    isNew = false,
    onSubmit,
    onSaved,
}: AlbumFormProps): ReactElement => {
    const { decimalSeparator } = useLocale();
    const { tracks: unsortedTracks, ...initialFields } = initialDraft;
    const form = useForm({
        resolver: zodResolver(createAlbumFormSchema(decimalSeparator)),
        defaultValues: getAlbumFormValues(initialFields, decimalSeparator),
        mode: 'onTouched',
    });
    // Tracks stay outside the form, which would copy and compare them all on each keystroke.
    const [initialTracks] = useState(() => sortTracks(unsortedTracks));
    const [tracks, setTracks] = useState(initialTracks);
    const format = useWatch({ control: form.control, name: 'format' });
    const hasChanges = form.formState.isDirty || tracks !== initialTracks;
    const markSaved = useDiscardPrompt(hasChanges);

    const submitForm = form.handleSubmit(async (fields) => {
        const draft = { ...fields, tracks };
        const isUnchanged = !isNew && !hasChanges;
        if (isUnchanged || (await onSubmit(draft))) {
            markSaved();
            onSaved(draft);
        }
    });

    return (
        <Screen>
            <ScreenHeader
                leading="close"
                title={isNew ? 'New Album' : 'Edit Album'}
                actions={
                    <Button
                        isSmall
                        label="Save"
                        isLoading={form.formState.isSubmitting}
                        onPress={() => submitForm()}
                    />
                }
            />
            <FormProvider {...form}>
                <TrackEditor tracks={tracks} format={format} onChange={setTracks}>
                    <CoverEditor />
                    <MainInputs />
                    {isNew && (
                        <Controller
                            control={form.control}
                            name="list"
                            render={({ field }) => (
                                <SegmentedControl
                                    label="List"
                                    options={LIST_OPTIONS}
                                    value={field.value}
                                    onChange={field.onChange}
                                />
                            )}
                        />
                    )}
                    <PersonalInputs />
                    <PressingInputs />
                </TrackEditor>
            </FormProvider>
        </Screen>
    );
};
