import { type AlbumExporter, createAlbumExporter } from '../../services/transfer/albumExporter';
import { type AlbumImporter, createAlbumImporter } from '../../services/transfer/albumImporter';
import { logError } from '../../utils/errors';
import { type EnrichmentJob, loadEnrichmentJob } from '../enrichmentJob';
import type { Startable } from './baseRuntime';
import type { CoreRuntime } from './coreRuntime';

export interface TransferRuntime extends Startable {
    importer: AlbumImporter;
    exporter: AlbumExporter;
    enrichment: EnrichmentJob;
}

export const createTransferRuntime = async (core: CoreRuntime): Promise<TransferRuntime> => {
    const enrichment = await loadEnrichmentJob(core);
    return {
        importer: createAlbumImporter({
            ...core,
            getOwnerId: core.getUserId,
            onQueueChange: () => enrichment.refreshProgress().catch(logError),
        }),
        exporter: createAlbumExporter(core),
        enrichment,
        start: enrichment.start,
    };
};
