import type { Album } from '../../types/album';
import type { LookupQuery, LookupResult } from '../../types/lookup';
import type { LookupService } from '../../types/services';
import { isLiveAlbum } from '../../utils/albumRevision';
import { waitForDelay } from '../../utils/delay';
import {
    buildEnrichmentChanges,
    buildEnrichmentQueries,
    selectMatchingReleases,
} from '../../utils/enrichment';
import { hasRefusalStatus } from '../../utils/errors';
import type { AlbumService } from '../albums/albumService';
import { addEnrichmentCounts, dequeueAlbums } from './enrichmentQueue';

/** At most 300 lookups a minute: half the server's limit, which leaves room for the user's own. */
export const LOOKUP_INTERVAL_MS = 200;
const INVALID_QUERY_STATUS = 422;

interface BatchOptions {
    lookup: LookupService;
    albums: AlbumService;
    signal: AbortSignal;
}

interface Match {
    /** The version of the album that was looked up. */
    updatedAt: string;
    releases: LookupResult[];
}

const fetchResults = async (
    query: LookupQuery,
    { lookup, signal }: BatchOptions,
): Promise<LookupResult[]> => {
    await waitForDelay(LOOKUP_INTERVAL_MS, signal);
    try {
        return signal.aborted ? [] : (await lookup.findReleases(query, signal)).results;
    } catch (error) {
        // A query that the server can never answer must not block the queue.
        if (hasRefusalStatus(error, [INVALID_QUERY_STATUS])) {
            return [];
        }
        throw error;
    }
};

const findMatch = async (album: Album, options: BatchOptions): Promise<Match | null> => {
    for (const query of buildEnrichmentQueries(album)) {
        const releases = selectMatchingReleases(album, query, await fetchResults(query, options));
        if (releases.length > 0) {
            return { updatedAt: album.updatedAt, releases };
        }
    }
    return null;
};

/** Saves the details and the queue position together. An album edited meanwhile stays queued. */
const saveMatches = (albums: AlbumService, matches: Map<string, Match | null>): Promise<void> =>
    albums.runWrite(async ({ transaction, enrichAlbums }) => {
        const completedIds = new Set(matches.keys());
        await enrichAlbums([...matches.keys()], (album) => {
            const match = matches.get(album.id);
            if (match && match.updatedAt !== album.updatedAt) {
                completedIds.delete(album.id);
                return null;
            }
            return match ? buildEnrichmentChanges(album, match.releases) : null;
        });
        const dequeuedIds = await dequeueAlbums(transaction, [...completedIds]);
        await addEnrichmentCounts(transaction, {
            completedCount: dequeuedIds.length,
            matchedCount: dequeuedIds.filter((albumId) => matches.get(albumId)).length,
        });
    });

/** Looks up `albumIds` in order. What was found before a failure or an abort is still saved. */
export const enrichBatch = async (albumIds: string[], options: BatchOptions): Promise<void> => {
    const matches = new Map<string, Match | null>();
    try {
        for (const albumId of albumIds) {
            const album = await options.albums.getAlbum(albumId);
            const match = album && isLiveAlbum(album) ? await findMatch(album, options) : null;
            if (options.signal.aborted) {
                return;
            }
            matches.set(albumId, match);
        }
    } finally {
        if (matches.size > 0) {
            await saveMatches(options.albums, matches);
        }
    }
};
