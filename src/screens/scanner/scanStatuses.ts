import type { IconName } from '../../components';
import type { PendingStatus } from '../../utils/scanQueue';
import { FAILURE_TITLE, NO_MATCH_TITLE, OFFLINE_TITLE } from '../lookup/LookupFailureView';

interface ScanStatus {
    icon: IconName;
    label: string;
    explanation: string;
}

/** How a queue item without a release is presented. */
export const SCAN_STATUSES: Record<PendingStatus | 'unmatched', ScanStatus> = {
    loading: {
        icon: 'search',
        label: 'Looking up…',
        explanation: 'Gatefold is looking this barcode up.',
    },
    offline: {
        icon: 'time-outline',
        label: 'Waiting for internet',
        explanation: `${OFFLINE_TITLE}. Gatefold looks it up when you're back online.`,
    },
    unreachable: {
        icon: 'cloud-offline-outline',
        label: FAILURE_TITLE,
        explanation: `${FAILURE_TITLE}. Gatefold keeps trying.`,
    },
    rateLimited: {
        icon: 'hourglass-outline',
        label: 'Waiting for the music database',
        explanation: 'The music database is busy. Gatefold tries again shortly.',
    },
    unmatched: {
        icon: 'help-outline',
        label: NO_MATCH_TITLE,
        explanation: `${NO_MATCH_TITLE}. Search by name or enter the album, and the barcode stays with it.`,
    },
};
