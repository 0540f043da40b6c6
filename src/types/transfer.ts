import type { Album, AlbumFields } from './album';
import type { CsvRow, ParsedAlbums, SkippedRow } from './csvImport';
import type { Bytes } from './services';

/** An album without the state that belongs to one device or account. */
export type BackupAlbum = AlbumFields &
    Pick<Album, 'id' | 'tracks' | 'addedAt' | 'updatedAt' | 'revisionIds'>;

export interface BackupContent {
    kind: 'backup';
    fileName: string;
    createdAt: string;
    albums: BackupAlbum[];
    skippedRows: SkippedRow[];
    /** Photos by `customCoverKey`. */
    covers: Map<string, Bytes>;
}

export interface CsvFile {
    kind: 'csv';
    fileName: string;
    rows: CsvRow[];
}

export interface CsvContent extends Pick<ParsedAlbums, 'albums' | 'skippedRows'> {
    kind: 'csv';
    fileName: string;
}

/** A picked file. A CSV file still needs a column mapping to become `ImportContent`. */
export type ImportFile = CsvFile | BackupContent;
export type ImportContent = CsvContent | BackupContent;

export interface ImportPlan {
    newAlbums: AlbumFields[];
    /** Albums of which a backup holds a later version than this device. */
    updatedCount: number;
    presentCount: number;
    /** How many of `newAlbums` fit the album limit. */
    fittingCount: number;
}

export interface ImportSummary {
    fileName: string;
    importedAt: string;
    addedCount: number;
    updatedCount: number;
}

export interface LastImport extends ImportSummary {
    sampleAlbums: Album[];
}

export interface ExportSummary {
    albumCount: number;
    sampleAlbums: Album[];
}

export interface ImportResult extends ImportSummary {
    /** New albums that the album limit excluded. */
    remainingCount: number;
}

export interface TransferProgress {
    completedCount: number;
    totalCount: number;
}

export type TransferProgressListener = (progress: TransferProgress) => void;

export interface EnrichmentProgress extends TransferProgress {
    matchedCount: number;
    isPaused: boolean;
}

export type ExportKind = 'csv' | 'backup';
