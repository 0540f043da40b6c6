import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { readSyncSummary } from '../../services/sync/syncSummary';
import { SYNC_QUERY_KEY } from '../../store/runtime/accountRuntime';
import type { SyncSummary } from '../../types/sync';
import { getSyncStatus, type SyncStatus } from '../../utils/syncStatus';
import { useAlbumQuery } from '../useAlbumQuery';
import { useIsOnline } from '../useConnectivity';
import { useRuntime } from '../useRuntime';
import { useSessionStore } from '../useSessionStore';

const CLOCK_INTERVAL_MS = 20_000;

const useCurrentTime = (): number => {
    const { getCurrentTime } = useRuntime().services;
    const [currentTime, setCurrentTime] = useState(getCurrentTime);
    useEffect(() => {
        const timer = setInterval(() => setCurrentTime(getCurrentTime()), CLOCK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [getCurrentTime]);
    return currentTime;
};

/** Reads in one transaction, so that a sync cannot end between two of the summary's counts. */
export const useSyncSummary = (): SyncSummary | undefined =>
    useAlbumQuery([SYNC_QUERY_KEY, 'summary'], ({ database }) =>
        database.runTransaction(readSyncSummary),
    ).data;

export const useSyncStatus = (summary: SyncSummary): SyncStatus =>
    getSyncStatus({
        ...summary,
        ...useStore(useRuntime().account.syncStore),
        isExpired: useSessionStore(({ token }) => token === null),
        isOnline: useIsOnline(),
        currentTime: useCurrentTime(),
    });
