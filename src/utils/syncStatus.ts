import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { SyncActivity, SyncPhase, SyncProgress, SyncSummary } from '../types/sync';
import { getErrorMessage } from './errors';
import { formatCount } from './labels';
import { formatProgress, getProgressFraction } from './transferProgress';

export type SyncStatusKind =
    'expired' | 'offline' | 'syncing' | 'failed' | 'waiting' | 'incomplete' | 'synced';

export interface SyncStatus {
    kind: SyncStatusKind;
    title: string;
    detail: string;
    /** From 0 to 1. Absent when the amount of work is unknown. */
    progress?: number;
}

export interface SyncConditions extends SyncActivity, SyncSummary {
    isExpired: boolean;
    isOnline: boolean;
    currentTime: number;
}

const PHASE_TITLES: Record<SyncPhase, string> = {
    coverUpload: 'Backing up cover photos…',
    push: 'Backing up your albums…',
    pull: 'Getting your albums…',
    coverDownload: 'Getting cover photos…',
};

const describeLastSync = ({ lastSyncedTime, currentTime }: SyncConditions): string => {
    if (lastSyncedTime === null) {
        return 'Not synced yet';
    }
    return currentTime - lastSyncedTime < millisecondsInMinute
        ? 'Last synced just now'
        : `Last synced ${formatDistanceStrict(lastSyncedTime, currentTime)} ago`;
};

const describeProgress = ({ phase, completedCount, totalCount }: SyncProgress): SyncStatus => {
    const status = { kind: 'syncing', title: PHASE_TITLES[phase] } as const;
    // `totalCount` may be an estimate, and omits changes that are made during the sync.
    if (totalCount === null || completedCount > totalCount) {
        return { ...status, detail: `${completedCount.toLocaleString()} so far` };
    }
    return {
        ...status,
        detail: formatProgress({ completedCount, totalCount }),
        progress: getProgressFraction({ completedCount, totalCount }),
    };
};

export const getSyncStatus = (conditions: SyncConditions): SyncStatus => {
    const { pendingCount, rejectedCount, coverErrors, progress, error } = conditions;
    const lastSync = describeLastSync(conditions);
    const backlog =
        pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting to sync` : lastSync;

    if (conditions.isExpired) {
        return { kind: 'expired', title: 'Your sign-in has expired', detail: backlog };
    }
    if (!conditions.isOnline) {
        return { kind: 'offline', title: "You're offline", detail: backlog };
    }
    if (progress && progress.totalCount !== 1) {
        return describeProgress(progress);
    }
    if (conditions.isSyncing) {
        return { kind: 'syncing', title: 'Syncing…', detail: lastSync };
    }
    if (error) {
        const detail = `${getErrorMessage(error)} ${backlog}.`;
        return { kind: 'failed', title: 'Sync failed', detail };
    }
    if (pendingCount > rejectedCount || conditions.lastSyncedTime === null) {
        return { kind: 'waiting', title: 'About to sync', detail: backlog };
    }
    return rejectedCount + coverErrors.length > 0
        ? { kind: 'incomplete', title: "Some items aren't backed up", detail: lastSync }
        : { kind: 'synced', title: 'Everything is backed up', detail: lastSync };
};
