import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ImportContent, ImportPlan } from '../../types/transfer';
import { useAlbumQuery } from '../useAlbumQuery';
import { useRuntime } from '../useRuntime';
import { useIsUnlocked } from '../useUnlock';

/** Compares `content` with the stored albums and the album limit. */
export const useImportPlan = (content: ImportContent): UseQueryResult<ImportPlan> => {
    const { createId } = useRuntime().services;
    // The content is too large to serialize into a query key, so an id stands for it.
    const request = useMemo(() => ({ id: createId(), content }), [createId, content]);
    return useAlbumQuery(
        ['importPlan', request.id, useIsUnlocked()],
        ({ transfer }) => transfer.importer.planImport(request.content),
        { placeholderData: keepPreviousData, gcTime: 0 },
    );
};
