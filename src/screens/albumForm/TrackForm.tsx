import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, FormTextField } from '../../components';
import { SPACING } from '../../theme';
import { suggestNextTrack, type TrackInput } from '../../utils/trackEditing';
import { getTrackFormValues, TRACK_FORM_SCHEMA } from '../../utils/trackForm';

interface TrackFormProps {
    initialTrack: TrackInput;
    onSave: (track: TrackInput) => void;
    onDone: () => void;
    onDirtyChange: (isDirty: boolean) => void;
    /** Set for an existing track. */
    onRemove?: () => void;
    canAddNext: boolean;
}

export const TrackForm = ({
    initialTrack,
    onSave,
    onDone,
    onDirtyChange,
    onRemove,
    canAddNext,
}: TrackFormProps): ReactElement => {
    const { control, handleSubmit, reset, setFocus, formState } = useForm({
        resolver: zodResolver(TRACK_FORM_SCHEMA),
        defaultValues: getTrackFormValues(initialTrack),
    });
    useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

    const saveAndClose = handleSubmit((track) => {
        onSave(track);
        onDone();
    });
    const saveAndAddNext = handleSubmit((track) => {
        onSave(track);
        setFocus('title');
        reset(getTrackFormValues(suggestNextTrack([track])));
    });

    return (
        <>
            <FormTextField
                control={control}
                name="title"
                label="Track title"
                autoFocus={!onRemove}
                autoCapitalize="words"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('lengthSec')}
            />
            <View style={styles.row}>
                <FormTextField
                    control={control}
                    name="lengthSec"
                    label="Length"
                    placeholder="m:ss"
                    keyboardType="numbers-and-punctuation"
                    returnKeyType={canAddNext ? 'next' : 'done'}
                    submitBehavior="submit"
                    onSubmitEditing={() => (canAddNext ? saveAndAddNext() : saveAndClose())}
                    style={styles.wideCell}
                />
                <FormTextField
                    control={control}
                    name="printedNumber"
                    label="Number"
                    autoCapitalize="characters"
                    autoCorrect={false}
                    style={styles.cell}
                />
                <FormTextField
                    control={control}
                    name="disc"
                    label="Disc"
                    inputMode="numeric"
                    style={styles.cell}
                />
            </View>
            <FormTextField
                control={control}
                name="artist"
                label="Track artist"
                placeholder="Same as the album"
                autoCapitalize="words"
                autoCorrect={false}
            />
            <Button label="Done" onPress={() => (formState.isDirty ? saveAndClose() : onDone())} />
            {canAddNext && (
                <Button
                    variant="secondary"
                    label="Next Track"
                    icon="add"
                    onPress={() => saveAndAddNext()}
                />
            )}
            {onRemove && <Button variant="dangerText" label="Remove Track" onPress={onRemove} />}
        </>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.md },
    wideCell: { flex: 4 },
    cell: { flex: 3 },
});
