import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, ListRow, ProgressBar, type IconName } from '../../components';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useSyncStatus } from '../../hooks/account/useSyncStatus';
import { SPACING } from '../../theme';
import type { SyncSummary } from '../../types/sync';
import type { SyncStatusKind } from '../../utils/syncStatus';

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
        <Card isPadded={false} style={styles.card}>
            <ListRow
                icon={STATUS_ICONS[kind]}
                tone={kind === 'failed' || kind === 'expired' ? 'danger' : 'accent'}
                title={title}
                subtitle={detail}
                trailing={
                    kind === 'synced' && <Icon name="checkmark-circle" size={22} color="success" />
                }
            />
            <View style={styles.actions}>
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
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingTop: SPACING.xs },
    actions: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
