import { useState, type ReactElement } from 'react';

import { Button, Sheet, TextField } from '../../components';
import { BARCODE_ERROR_MESSAGES, parseBarcode } from '../../utils/barcode';

/** Leaves room for the spaces and hyphens of a pasted code. */
const MAX_INPUT_LENGTH = 40;

interface BarcodeFormProps {
    submitLabel: string;
    onSubmit: (barcode: string) => void;
}

const BarcodeForm = ({ submitLabel, onSubmit }: BarcodeFormProps): ReactElement => {
    const [text, setText] = useState('');
    const [errorMessage, setErrorMessage] = useState<string>();

    const changeText = (newText: string): void => {
        setText(newText);
        setErrorMessage(undefined);
    };

    const submitText = (): void => {
        const { barcode, error } = parseBarcode(text);
        if (error) {
            setErrorMessage(BARCODE_ERROR_MESSAGES[error]);
        } else {
            onSubmit(barcode);
        }
    };

    return (
        <>
            <TextField
                autoFocus
                label="Barcode"
                hint="The 8, 12 or 13 digits below the bars."
                error={errorMessage}
                value={text}
                maxLength={MAX_INPUT_LENGTH}
                inputMode="numeric"
                autoComplete="off"
                onChangeText={changeText}
                onSubmitEditing={submitText}
            />
            <Button label={submitLabel} onPress={submitText} />
        </>
    );
};

interface BarcodeEntrySheetProps extends BarcodeFormProps {
    isOpen: boolean;
    onClose: () => void;
}

export const BarcodeEntrySheet = ({
    isOpen,
    submitLabel,
    onSubmit,
    onClose,
}: BarcodeEntrySheetProps): ReactElement => {
    const submitBarcode = (barcode: string): void => {
        onClose();
        onSubmit(barcode);
    };
    return (
        <Sheet isOpen={isOpen} title="Type the Barcode" onClose={onClose}>
            <BarcodeForm submitLabel={submitLabel} onSubmit={submitBarcode} />
        </Sheet>
    );
};
