/** `refused` is an error response of the API; `unreachable` is no response, or not the API's. */
export type ApiErrorKind = 'timeout' | 'unreachable' | 'refused';

export interface Refusal {
    status: number;
    code: string;
    /** Messages by field name, for a validation failure. */
    fields?: Record<string, string[]>;
    retryAfterSeconds?: number;
}

export class ApiError extends Error {
    readonly kind: ApiErrorKind;
    readonly refusal: Refusal | null;

    constructor(kind: ApiErrorKind, message: string, refusal: Refusal | null = null) {
        super(message);
        this.name = 'ApiError';
        this.kind = kind;
        this.refusal = refusal;
    }

    /** True when the same request may succeed later. */
    get isRetryable(): boolean {
        return this.refusal === null || this.refusal.status === 429 || this.refusal.status >= 500;
    }
}

/** True when the API refused a request with one of `statuses`. */
export const hasRefusalStatus = (error: unknown, statuses: number[]): error is ApiError =>
    error instanceof ApiError && error.refusal !== null && statuses.includes(error.refusal.status);

/** True when the API refused the request itself: neither a retry nor a new sign-in helps. */
export const isFinalRefusal = (error: unknown): error is ApiError =>
    error instanceof ApiError && !error.isRetryable && error.refusal?.status !== 401;

const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i;

/** Returns the innermost `cause` of `error`. Drizzle wraps each SQLite error in its own. */
export const getRootCause = (error: unknown): unknown =>
    error instanceof Error && error.cause ? getRootCause(error.cause) : error;

/** Returns a sentence for the user that explains `error`. */
export const getErrorMessage = (error: unknown): string => {
    if (error instanceof ApiError) {
        return error.refusal
            ? error.message
            : "Couldn't reach Gatefold. Check your connection and try again.";
    }
    return DISK_FULL_PATTERN.test(String(getRootCause(error)))
        ? 'Your phone is out of storage space. Free some up and try again.'
        : "That didn't work, and nothing was changed. Please try again.";
};

/** Records the failure of work that no screen awaits. */
export const logError = (error: unknown): void => console.warn(getRootCause(error));

/** Like `logError`, but omits failed requests, which are routine on a phone. */
export const logUnexpectedError = (error: unknown): void => {
    if (!(error instanceof ApiError)) {
        logError(error);
    }
};
