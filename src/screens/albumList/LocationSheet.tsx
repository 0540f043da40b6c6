import { type ReactElement, useState } from 'react';

import { Button, Sheet, TextField } from '../../components';
import { formatCount } from '../../utils/labels';
import { MAX_TEXT_LENGTH } from '../../utils/limits';
import { SuggestionChips } from '../albumForm/SuggestionChips';

interface LocationFormProps {
    albumCount: number;
    /** Null clears the location. */
    onSave: (location: string | null) => void;
}

const LocationForm = ({ albumCount, onSave }: LocationFormProps): ReactElement => {
    const [text, setText] = useState('');
    const location = text.trim();
    const saveLocation = (): void => {
        if (location) {
            onSave(location);
        }
    };
    return (
        <>
            <TextField
                label="Location"
                placeholder="Shelf, box or room"
                value={text}
                maxLength={MAX_TEXT_LENGTH}
                autoFocus
                enterKeyHint="done"
                onChangeText={setText}
                onSubmitEditing={saveLocation}
            />
            <SuggestionChips field="storageLocation" value={text} onSelect={setText} />
            <Button
                label={`Save for ${formatCount(albumCount, 'Album')}`}
                isDisabled={!location}
                onPress={saveLocation}
            />
            <Button variant="text" label="Clear Location" onPress={() => onSave(null)} />
        </>
    );
};

interface LocationSheetProps extends LocationFormProps {
    isOpen: boolean;
    onClose: () => void;
}

export const LocationSheet = ({
    isOpen,
    onClose,
    ...formProps
}: LocationSheetProps): ReactElement => (
    <Sheet isOpen={isOpen} title="Set Location" onClose={onClose}>
        <LocationForm {...formProps} />
    </Sheet>
);
