import type { Services } from '../../types/services';
import { getProviderCoverFileName, isWebUrl } from '../../utils/coverFileNames';

const MAX_CONCURRENT_DOWNLOADS = 3;
const DOWNLOAD_TIMEOUT_MS = 30_000;
const MAX_COVER_BYTES = 10_000_000;

/** Saves provider covers as files: the system may evict the image cache, and covers must show offline. */
export interface CoverDownloader {
    /** Queues the `coverUrls` that have no file. Resolves when the workers that it started end. */
    downloadCovers(coverUrls: (string | null)[]): Promise<void>;
    clearQueue(): void;
}

export const createCoverDownloader = ({
    coverFiles,
    fetch,
}: Pick<Services, 'coverFiles' | 'fetch'>): CoverDownloader => {
    const queuedUrls = new Set<string>();
    /** URLs that are in progress or that the provider does not have. Not retried in this launch. */
    const skippedUrls = new Set<string>();
    let workerCount = 0;

    /** Returns false when a later attempt may succeed. */
    const downloadCover = async (url: string): Promise<boolean> => {
        const controller = new AbortController();
        const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
        try {
            const response = await fetch(
                new Request(url, { signal: controller.signal, credentials: 'omit' }),
            );
            const isImage =
                response.ok && response.headers.get('Content-Type')?.startsWith('image/');
            if (!isImage || Number(response.headers.get('Content-Length')) > MAX_COVER_BYTES) {
                return response.status === 404;
            }
            const bytes = new Uint8Array(await response.arrayBuffer());
            await coverFiles.writeFile(getProviderCoverFileName(url), bytes);
            return true;
        } catch {
            return false;
        } finally {
            clearTimeout(timer);
            controller.abort();
        }
    };

    const runWorker = async (): Promise<void> => {
        workerCount += 1;
        for (const url of queuedUrls) {
            queuedUrls.delete(url);
            if (
                !skippedUrls.has(url) &&
                coverFiles.getUri(getProviderCoverFileName(url)) === null
            ) {
                skippedUrls.add(url);
                if (!(await downloadCover(url))) {
                    skippedUrls.delete(url);
                }
            }
        }
        workerCount -= 1;
    };

    return {
        async downloadCovers(coverUrls) {
            coverUrls.filter(isWebUrl).forEach((url) => queuedUrls.add(url));
            await Promise.all(
                Array.from({ length: MAX_CONCURRENT_DOWNLOADS - workerCount }, runWorker),
            );
        },
        clearQueue: () => queuedUrls.clear(),
    };
};
