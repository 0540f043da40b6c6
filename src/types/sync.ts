import type { Album, CoverSource } from './album';

export interface SyncCursor {
    ownerId: string;
    /** Identifies this phone from sign-in to Sign Out. */
    deviceId: string;
    /** The server's time of the last row pulled. Null before the first page. */
    lastPulledAt: string | null;
    /** Null until the server's first response. */
    syncEpoch: string | null;
    /** The phone's time, in milliseconds, when a sync last completed. */
    lastSyncedTime: number | null;
}

export type SyncPhase = 'coverUpload' | 'push' | 'pull' | 'coverDownload';

export interface SyncProgress {
    phase: SyncPhase;
    completedCount: number;
    /** Null when the server does not report it. */
    totalCount: number | null;
}

export interface SyncActivity {
    isSyncing: boolean;
    progress: SyncProgress | null;
    /** Why the last sync failed. Null if it succeeded. */
    error: unknown;
}

export interface SyncSummary {
    lastSyncedTime: number | null;
    /** Rows that the server does not have yet, including the rejected ones. */
    pendingCount: number;
    rejectedCount: number;
    conflictCount: number;
    duplicateCount: number;
    /** The server's reason for each cover that it refused. */
    coverErrors: string[];
}

/** What a row of the conflict, duplicate and rejection lists shows. */
export interface AlbumSummary extends CoverSource, Pick<Album, 'id' | 'format'> {}

export interface RejectedAlbum extends AlbumSummary, Pick<Album, 'syncError'> {}

export interface Conflict {
    album: Album;
    /** The versions that lost to `album`, newest first. */
    copies: [Album, ...Album[]];
}

export interface DuplicatePair {
    phoneAlbum: Album;
    accountAlbum: Album;
}
