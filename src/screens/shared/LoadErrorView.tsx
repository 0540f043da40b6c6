import type { ReactElement } from 'react';

import { Button, StateView } from '../../components';

interface LoadErrorViewProps {
    /** Completes the title "Couldn't load …". */
    subject?: string;
    onRetry: () => void;
    bottomInset?: number;
}

/** The state of a screen whose read from the local database failed. */
export const LoadErrorView = ({
    subject = 'your albums',
    onRetry,
    bottomInset,
}: LoadErrorViewProps): ReactElement => (
    <StateView
        icon="warning-outline"
        title={`Couldn't load ${subject}`}
        message="Nothing was changed. Try again."
        bottomInset={bottomInset}
    >
        <Button label="Retry" icon="refresh" onPress={onRetry} />
    </StateView>
);
