import type { IconName } from '../../components';
import type { EnrichmentStatus } from '../../hooks/transfer/useEnrichment';

export const ENRICHMENT_STATUS_VIEWS: Record<
    Exclude<EnrichmentStatus, 'finished'>,
    { icon: IconName; title: string; hint: string }
> = {
    running: {
        icon: 'sparkles-outline',
        title: 'Finding covers and tracks',
        hint: 'You can keep using the app.',
    },
    paused: {
        icon: 'pause-circle-outline',
        title: 'Cover search paused',
        hint: 'Resume it at any time.',
    },
    offline: {
        icon: 'cloud-offline-outline',
        title: 'Covers need internet',
        hint: "The search continues when you're online.",
    },
    retrying: {
        icon: 'time-outline',
        title: 'Cover search is waiting',
        hint: "The music database isn't answering. Gatefold will try again.",
    },
};
