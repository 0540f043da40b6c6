import { useStore } from 'zustand';

import type { EnrichmentState } from '../../store/enrichmentJob';
import { useIsOnline } from '../useConnectivity';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useRuntime';

export type EnrichmentStatus = 'running' | 'paused' | 'offline' | 'retrying' | 'finished';

interface Enrichment extends EnrichmentState {
    status: EnrichmentStatus;
    setPaused(isPaused: boolean): void;
}

const getStatus = (state: EnrichmentState, isOnline: boolean): EnrichmentStatus => {
    if (state.completedCount === state.totalCount) {
        return 'finished';
    }
    if (state.isPaused) {
        return 'paused';
    }
    if (!isOnline) {
        return 'offline';
    }
    return state.isWaitingToRetry ? 'retrying' : 'running';
};

export const useEnrichment = (): Enrichment => {
    const { enrichment } = useRuntime().transfer;
    const { showError } = useFeedback();
    const state = useStore(enrichment.store);
    return {
        ...state,
        status: getStatus(state, useIsOnline()),
        setPaused: (isPaused) => enrichment.setPaused(isPaused).catch(showError),
    };
};
