import type { ReactElement } from 'react';

import type { CollectionStats } from '../../types/stats';
import { formatPlayingTime, formatRoundedPrice } from '../../utils/statsCharts';
import { FigureTiles } from '../shared/FigureTiles';

type SummaryTilesProps = Pick<CollectionStats, 'albumCount' | 'totalSeconds' | 'spending'>;

export const SummaryTiles = ({
    albumCount,
    totalSeconds,
    spending,
}: SummaryTilesProps): ReactElement => (
    <FigureTiles
        figures={[
            { value: albumCount.toLocaleString(), caption: albumCount === 1 ? 'album' : 'albums' },
            { value: formatPlayingTime(totalSeconds), caption: 'of music' },
            ...spending.slice(0, 1).map(({ amount, currency }) => ({
                value: formatRoundedPrice(amount, currency),
                caption: spending.length > 1 ? `spent in ${currency}` : 'spent',
            })),
        ]}
    />
);
