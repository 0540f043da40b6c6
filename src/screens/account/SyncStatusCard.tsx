import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, Icon, ProgressBar, type IconName } from '../../components';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useSyncStatus } from '../../hooks/account/useSyncStatus';
import type { SyncSummary } from '../../types/sync';
import type { SyncStatusKind } from '../../utils/syncStatus';
import { ActionCard } from '../shared/ActionCard';

const STATUS_ICONS: Record<SyncStatusKind, IconName> = {
    expired: 'lock-closed-outline',
    offline: 'cloud-offline-outline',
    syncing: 'sync-outline',
    failed: 'warning-outline',
    waiting: 'cloud-upload-outline',
    incomplete: 'cloud-outline',
    synced: 'cloud-done-outline',
};

interface SyncStatusCardProps {
    summary: SyncSummary;
    email: string;
}

export const SyncStatusCard = ({ summary, email }: SyncStatusCardProps): ReactElement => {
    const navigation = useNavigation();
    const { syncNow } = useAccountActions();
    const { kind, title, detail, progress } = useSyncStatus(summary);
    return (
        <ActionCard
            icon={STATUS_ICONS[kind]}
            tone={kind === 'failed' || kind === 'expired' ? 'danger' : 'accent'}
            title={title}
            subtitle={detail}
            trailing={
                kind === 'synced' && <Icon name="checkmark-circle" size={22} color="success" />
            }
        >
            {progress !== undefined && <ProgressBar label={title} progress={progress} />}
            {kind === 'expired' ? (
                <Button
                    label="Sign In Again"
                    onPress={() => navigation.navigate('SignIn', { email })}
                />
            ) : (
                <Button
                    variant={kind === 'failed' ? 'primary' : 'secondary'}
                    icon="sync-outline"
                    label="Sync Now"
                    isLoading={kind === 'syncing'}
                    onPress={syncNow}
                />
            )}
        </ActionCard>
    );
};
