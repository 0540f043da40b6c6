import type { ReactElement } from 'react';

import {
    AppText,
    ListRow,
    RowGroup,
    Screen,
    ScreenBody,
    ScreenHeader,
    SectionLabel,
} from '../../components';
import { useServerUrl } from '../../hooks/account/useAccountActions';
import { useSessionStore } from '../../hooks/useSessionStore';
import { SyncHero } from './SyncHero';

export const DesktopSyncScreen = (): ReactElement => {
    const email = useSessionStore(({ account }) => account?.email);
    const serverUrl = useServerUrl();
    return (
        <Screen>
            <ScreenHeader title="Desktop Sync" />
            <ScreenBody>
                <SyncHero
                    title="One catalog for both"
                    message="Sign in to the desktop program with this account, and albums sync both ways."
                />
                <SectionLabel title="Sign in with" />
                <RowGroup>
                    <ListRow icon="mail-outline" title="Email" subtitle={email} />
                    <ListRow icon="key-outline" title="Password" subtitle="The one you use here" />
                    <ListRow icon="server-outline" title="Server" subtitle={serverUrl} />
                </RowGroup>
                <AppText variant="secondary" color="textMuted" isCentered>
                    The desktop program is sold separately.
                </AppText>
            </ScreenBody>
        </Screen>
    );
};
