import { ApiError } from '../../src/utils/errors';
import { getSyncStatus, type SyncConditions } from '../../src/utils/syncStatus';

const SYNCED_CONDITIONS: SyncConditions = {
    isExpired: false,
    isOnline: true,
    isSyncing: false,
    progress: null,
    error: null,
    currentTime: 120_000,
    lastSyncedTime: 0,
    pendingCount: 0,
    rejectedCount: 0,
    conflictCount: 0,
    duplicateCount: 0,
    coverErrors: [],
};

const getStatus = (changes: Partial<SyncConditions> = {}) =>
    getSyncStatus({ ...SYNCED_CONDITIONS, ...changes });

it('tells when the last sync was', () => {
    expect(getStatus()).toMatchObject({ kind: 'synced', detail: 'Last synced 2 minutes ago' });
});

it('calls a sync "just now" after the clock was set back', () => {
    expect(getStatus({ lastSyncedTime: 900_000 }).detail).toBe('Last synced just now');
});

it('counts the pending changes while offline', () => {
    expect(getStatus({ isOnline: false, pendingCount: 3 })).toMatchObject({
        kind: 'offline',
        detail: '3 changes waiting to sync',
    });
});

it('reports progress as a fraction', () => {
    const progress = { phase: 'push', completedCount: 500, totalCount: 800 } as const;

    expect(getStatus({ isSyncing: true, progress })).toMatchObject({
        detail: '500 of 800',
        progress: 0.625,
    });
});

it('explains a failure', () => {
    expect(getStatus({ error: new ApiError('timeout', 'No response') })).toMatchObject({
        kind: 'failed',
        detail: expect.stringContaining("Couldn't reach Gatefold"),
    });
});

it.each([
    { pendingCount: 1 },
    { pendingCount: 1, rejectedCount: 1 },
    { coverErrors: ['Too large'] },
    { lastSyncedTime: null },
    { isExpired: true },
])('does not claim that everything is backed up with %j', (changes) => {
    expect(getStatus(changes).kind).not.toBe('synced');
});
