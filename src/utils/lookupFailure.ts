import type { LookupFailure } from '../types/scanQueue';
import { hasRefusalStatus } from './errors';

const RATE_LIMITED_STATUS = 429;

export const getLookupFailure = (error: unknown): LookupFailure =>
    hasRefusalStatus(error, [RATE_LIMITED_STATUS]) ? 'rateLimited' : 'unreachable';
