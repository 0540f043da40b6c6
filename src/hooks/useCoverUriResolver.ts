import { useEffect, useState } from 'react';

import type { CoverService } from '../services/covers/coverService';
import { useRuntime } from './useRuntime';

type CoverUriResolver = CoverService['getCoverUri'];

/** Returns `getCoverUri` with a new identity after each saved photo, so that covers render again. */
export const useCoverUriResolver = (): CoverUriResolver => {
    const { covers } = useRuntime();
    const [resolver, setResolver] = useState({ getCoverUri: covers.getCoverUri });

    useEffect(
        () =>
            covers.subscribe(() =>
                setResolver({ getCoverUri: (album) => covers.getCoverUri(album) }),
            ),
        [covers],
    );

    return resolver.getCoverUri;
};
