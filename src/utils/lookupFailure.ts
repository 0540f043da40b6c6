import type { LookupFailure } from '../types/scanQueue';
import { ApiError } from './errors';

const RATE_LIMITED_STATUS = 429;

export const getLookupFailure = (error: unknown): LookupFailure =>
    error instanceof ApiError && error.refusal?.status === RATE_LIMITED_STATUS
        ? 'rateLimited'
        : 'unreachable';
