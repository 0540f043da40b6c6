import type { Billing } from './billing';
import type { LookupPage, LookupQuery } from './lookup';
import type { Appearance } from './settings';

export type Unsubscribe = () => void;
export type Bytes = Uint8Array<ArrayBuffer>;
export type SqliteValue = string | number | null;

export interface SqliteConnection {
    /** Runs one statement and returns its rows as arrays of column values. */
    execute(statement: string, parameters?: SqliteValue[]): Promise<SqliteValue[][]>;
    close(): Promise<void>;
}

export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

/** A flat, permanent directory of cover images. */
export interface CoverFileService {
    /** Returns null when the file does not exist. A URI is valid for this launch only. */
    getUri(fileName: string): string | null;
    listFileNames(): Promise<string[]>;
    /** Returns the file in a form that `FormData` accepts, or null when it does not exist. */
    openFile(fileName: string): Promise<Blob | null>;
    writeFile(fileName: string, bytes: Bytes): Promise<void>;
    deleteFile(fileName: string): Promise<void>;
}

export interface PickedDocument {
    name: string;
    byteCount: number;
    readBytes(): Promise<Bytes>;
}

export interface SharedDocument {
    name: string;
    mimeType: string;
    bytes: Bytes;
}

export interface DocumentService {
    /** Returns null when the user cancels. */
    pickDocument(): Promise<PickedDocument | null>;
    shareDocument(document: SharedDocument): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoResult =
    { status: 'picked'; jpegBytes: Bytes } | { status: 'cancelled' | 'denied' };

export interface PhotoService {
    pickPhoto(source: PhotoSource): Promise<PhotoResult>;
}

export interface LinkService {
    copyLink(url: string): Promise<void>;
    shareLink(url: string): Promise<void>;
}

/** A condition that the operating system reports, such as being online. */
export interface SystemFlag {
    getValue(): Promise<boolean>;
    subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export interface HapticService {
    play(effect: 'selection' | 'impact' | 'success' | 'warning'): void;
}

export interface LookupService {
    /** Rejects with an `ApiError`. No match is an empty page, not an error. */
    findReleases(query: LookupQuery, signal?: AbortSignal): Promise<LookupPage>;
}

export type LiveEvent =
    'connect' | 'disconnect' | 'albums_changed' | 'account_changed' | 'support_changed';
export type LiveCredentials = { token: string } | { deviceToken: string };

export interface LiveUpdateService {
    /** Keeps a socket for `credentials` open, shared by its subscribers, until all unsubscribe. */
    subscribe(credentials: LiveCredentials, listener: (event: LiveEvent) => void): Unsubscribe;
}

export interface DeviceLocale {
    languageTag: string;
    decimalSeparator: '.' | ',';
    currency: string;
}

/** All of the app's I/O. An entry point creates these and passes them to `App`. */
export interface Services {
    apiUrl: string;
    fetch(request: Request): Promise<Response>;
    openDatabase(): Promise<SqliteConnection>;
    settingsStorage: KeyValueStorage;
    secretStorage: KeyValueStorage;
    coverFiles: CoverFileService;
    documents: DocumentService;
    photos: PhotoService;
    links: LinkService;
    haptics: HapticService;
    lookup: LookupService;
    liveUpdates: LiveUpdateService;
    billing: Billing;
    online: SystemFlag;
    foreground: SystemFlag;
    locale: DeviceLocale;
    /** Sets the color scheme of the system's pickers, dialogs and share sheet in this app. */
    setNativeAppearance(appearance: Appearance): void;
    /** Returns milliseconds since the Unix epoch. */
    getCurrentTime(): number;
    /** Returns a nanoid: 21 URL-safe characters from a secure random source. */
    createId(): string;
    /** Returns the SHA-256 of `bytes` in lower-case hexadecimal. */
    hashBytes(bytes: Bytes): Promise<string>;
}
