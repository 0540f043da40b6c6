import type { ReactElement } from 'react';

import { Banner } from '../../components';
import { useScanQueueStore } from '../../hooks/add/useScanQueue';
import { formatCount } from '../../utils/labels';
import { summarizeScanQueue } from '../../utils/scanQueue';

/** A link to the scan queue. It renders nothing while the queue is empty. */
export const ScanQueueBanner = ({ onPress }: { onPress: () => void }): ReactElement | null => {
    const items = useScanQueueStore((state) => state.items);
    if (items.length === 0) {
        return null;
    }
    return (
        <Banner
            tone="accent"
            icon="layers-outline"
            title={`${formatCount(items.length, 'scan')} waiting`}
            message={summarizeScanQueue(items)}
            onPress={onPress}
        />
    );
};
