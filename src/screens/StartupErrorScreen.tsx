import type { ReactElement } from 'react';

import { AppText, Button, Screen, StateView } from '../components';
import { getRootCause } from '../utils/errors';

interface StartupErrorScreenProps {
    error: unknown;
    onRetry: () => void;
}

export const StartupErrorScreen = ({ error, onRetry }: StartupErrorScreenProps): ReactElement => (
    <Screen>
        <StateView
            icon="warning-outline"
            title="Couldn't open your albums"
            message="Nothing was deleted. Check that your phone has free space and that Gatefold is up to date, then try again."
        >
            <Button label="Retry" icon="refresh" onPress={onRetry} />
            <AppText variant="caption" color="textMuted" isCentered selectable numberOfLines={2}>
                {String(getRootCause(error))}
            </AppText>
        </StateView>
    </Screen>
);
