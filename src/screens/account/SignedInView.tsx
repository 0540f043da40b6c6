import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ListRow, RowGroup, ScreenBody, Skeleton } from '../../components';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useSyncSummary } from '../../hooks/account/useSyncStatus';
import { useSessionStore } from '../../hooks/useSessionStore';
import { RADIUS } from '../../theme';
import type { Account } from '../../types/session';
import { ShareCard } from '../share/ShareCard';
import { AccountProfile } from './AccountProfile';
import { ReviewRows } from './ReviewRows';
import { SyncStatusCard } from './SyncStatusCard';

const STATUS_CARD_HEIGHT = 136;

export const SignedInView = ({ account }: { account: Account }): ReactElement => {
    const navigation = useNavigation();
    const isExpired = useSessionStore(({ token }) => token === null);
    const summary = useSyncSummary();
    const { isSigningOut, requestSignOut } = useSignOut();
    return (
        <ScreenBody>
            <AccountProfile email={account.email} />
            {summary ? (
                <>
                    <SyncStatusCard summary={summary} email={account.email} />
                    <ReviewRows summary={summary} />
                </>
            ) : (
                <Skeleton height={STATUS_CARD_HEIGHT} radius={RADIUS.card} />
            )}
            {!isExpired && <ShareCard />}
            <RowGroup>
                <ListRow
                    icon="desktop-outline"
                    title="Desktop Sync"
                    subtitle="Use this account on your computer"
                    onPress={() => navigation.navigate('DesktopSync')}
                />
                {!isExpired && (
                    <ListRow
                        icon="key-outline"
                        title="Change Password"
                        onPress={() => navigation.navigate('ChangePassword')}
                    />
                )}
            </RowGroup>
            <Button
                variant="secondary"
                icon="log-out-outline"
                label="Sign Out"
                isLoading={isSigningOut}
                onPress={requestSignOut}
            />
            {!isExpired && (
                <Button
                    variant="dangerText"
                    label="Delete Account"
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
            )}
        </ScreenBody>
    );
};
