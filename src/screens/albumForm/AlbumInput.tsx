import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FormTextField, type TextFieldProps } from '../../components';
import type { SuggestedField } from '../../types/album';
import type { AlbumTextField } from '../../utils/albumForm';
import { useAlbumFormContext } from './albumFormContext';
import { SuggestionChips } from './SuggestionChips';

const NEXT_FIELD_PROPS: Partial<TextFieldProps> = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** A text field of the album form. The return key of a single-line field moves to the next one. */
export const AlbumInput = (fieldProps: TextFieldProps & { name: AlbumTextField }): ReactElement => (
    <FormTextField
        control={useAlbumFormContext().control}
        {...(!fieldProps.multiline && NEXT_FIELD_PROPS)}
        {...fieldProps}
    />
);

export const AlbumSuggestions = ({ name }: { name: SuggestedField }): ReactElement => {
    const { control, setValue } = useAlbumFormContext();
    return (
        <SuggestionChips
            field={name}
            value={useWatch({ control, name })}
            onSelect={(value) => setValue(name, value, { shouldDirty: true, shouldValidate: true })}
        />
    );
};
