import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button, StateView } from '../../components';
import { useFeedback } from '../../hooks/useFeedback';

const PURPOSE = 'Gatefold uses the camera to read the barcode on a CD or record.';

const TEXTS = {
    undetermined: { title: 'Allow camera access', message: PURPOSE, action: 'Continue' },
    denied: {
        title: 'Camera access is off',
        message: `${PURPOSE} Allow it, or type the digits.`,
        action: 'Allow Camera',
    },
    blocked: {
        title: 'Camera access is off',
        message: `${PURPOSE} Turn it on in Settings, or type the digits.`,
        action: null,
    },
    failed: {
        title: "The camera didn't start",
        message: 'Another app may be using it. Try again, or type the digits.',
        action: 'Retry',
    },
};

interface CameraUnavailableViewProps {
    reason: keyof typeof TEXTS;
    onRetry: () => void;
    onTypeBarcode: () => void;
}

export const CameraUnavailableView = ({
    reason,
    onRetry,
    onTypeBarcode,
}: CameraUnavailableViewProps): ReactElement => {
    const { showError } = useFeedback();
    const { title, message, action } = TEXTS[reason];

    const openSettings = (): void => {
        Linking.openSettings().catch(showError);
    };

    return (
        <StateView icon="camera-outline" title={title} message={message}>
            <Button label={action ?? 'Open Settings'} onPress={action ? onRetry : openSettings} />
            <Button
                variant="secondary"
                icon="keypad"
                label="Type the Barcode"
                onPress={onTypeBarcode}
            />
            {reason === 'denied' && (
                <Button variant="text" label="Open Settings" onPress={openSettings} />
            )}
        </StateView>
    );
};
