import type { LookupService } from '../../types/services';
import type { ApiClient } from './apiClient';

export const createLookupService = (api: ApiClient): LookupService => ({
    findReleases: (query, signal) =>
        api.send({ signal }, (client, init) =>
            client.GET('/lookup', { ...init, params: { query } }),
        ),
});
