import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../types/navigation';
import { ReleaseView } from './ReleaseView';

/** Shows a release that was picked in Search. */
export const LookupResultScreen = ({
    navigation,
    route,
}: RootScreenProps<'LookupResult'>): ReactElement => {
    const { release, target } = route.params;
    // A search for one scanned barcode is complete once its album is added, so it closes too.
    const closedScreenCount = target.barcode ? 2 : 1;
    return (
        <ReleaseView
            release={release}
            target={target}
            onAdded={() => navigation.pop(closedScreenCount)}
        />
    );
};
