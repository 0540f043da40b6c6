import type { AlbumChanges, AlbumDraft } from '../../src/types/album';
import type { LookupPage, LookupQuery } from '../../src/types/lookup';
import { buildDraft } from '../../test/support/factories';
import { API_URL } from './addresses';

/** Returns a draft of the dev catalog's best match for `query`, with its cover and tracks. */
export const fetchSampleAlbum = async (
    query: LookupQuery,
    changes: AlbumChanges = {},
): Promise<AlbumDraft> => {
    const response = await fetch(
        `${API_URL}/lookup?${new URLSearchParams(query as Record<string, string>)}`,
    );
    const [release] = ((await response.json()) as LookupPage).results;
    return buildDraft({ ...release, format: release.format ?? 'cd', ...changes });
};
