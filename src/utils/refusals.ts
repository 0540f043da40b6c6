import { ApiError } from './errors';

/** True when the server refused the request itself: neither a retry nor a new sign-in helps. */
export const isFinalRefusal = (error: unknown): error is ApiError =>
    error instanceof ApiError && !error.isRetryable && error.refusal?.status !== 401;
