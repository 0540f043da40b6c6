import type { ReactElement, ReactNode } from 'react';

import { Button, type IconName, StateView } from '../../components';
import type { LookupFailure } from '../../types/scanQueue';
import { getLookupFailure } from '../../utils/lookupFailure';

export const OFFLINE_TITLE = 'Needs internet to fetch details';
export const FAILURE_TITLE = "Couldn't reach the music database";
export const NO_MATCH_TITLE = 'No match found';

const FAILURE_VIEWS: Record<LookupFailure, { icon: IconName; message: string }> = {
    unreachable: { icon: 'warning-outline', message: 'Check your connection and try again.' },
    rateLimited: {
        icon: 'hourglass-outline',
        message: "It's getting too many requests from your network. Try again in a minute.",
    },
};

interface LookupFailureViewProps {
    error: unknown;
    isRetrying: boolean;
    onRetry: () => void;
    /** Buttons to show below Retry. */
    children?: ReactNode;
}

export const LookupFailureView = ({
    error,
    isRetrying,
    onRetry,
    children,
}: LookupFailureViewProps): ReactElement => (
    <StateView title={FAILURE_TITLE} {...FAILURE_VIEWS[getLookupFailure(error)]}>
        <Button label="Retry" icon="refresh" isLoading={isRetrying} onPress={onRetry} />
        {children}
    </StateView>
);
