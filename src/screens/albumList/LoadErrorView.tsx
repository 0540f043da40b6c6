import type { ReactElement } from 'react';

import { Button, StateView } from '../../components';

interface LoadErrorViewProps {
    onRetry: () => void;
    bottomInset?: number;
}

export const LoadErrorView = ({ onRetry, bottomInset }: LoadErrorViewProps): ReactElement => (
    <StateView
        icon="alert-circle-outline"
        title="Couldn't load your albums"
        message="Nothing was changed. Please try again."
        bottomInset={bottomInset}
    >
        <Button label="Retry" onPress={onRetry} />
    </StateView>
);
