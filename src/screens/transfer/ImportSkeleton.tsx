import type { ReactElement } from 'react';

import { ScreenBody, Skeleton, SkeletonRows } from '../../components';
import { RADIUS } from '../../theme';

export const ImportSkeleton = (): ReactElement => (
    <ScreenBody>
        <Skeleton height={64} radius={RADIUS.card} />
        <Skeleton height={74} radius={RADIUS.card} />
        <SkeletonRows count={3} />
    </ScreenBody>
);
