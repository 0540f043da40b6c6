import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components';
import { useSessionStore } from '../../hooks/useSessionStore';
import { SignedInView } from './SignedInView';
import { SignedOutView } from './SignedOutView';

export const AccountScreen = (): ReactElement => {
    const account = useSessionStore((session) => session.account);
    return (
        <Screen>
            <ScreenHeader title="Account" />
            {account ? <SignedInView account={account} /> : <SignedOutView />}
        </Screen>
    );
};
