import type { ReactElement } from 'react';

import { AppText, IconButton, ProgressBar } from '../../components';
import { useEnrichment } from '../../hooks/transfer/useEnrichment';
import { formatProgress, getProgressFraction } from '../../utils/transferProgress';
import { ActionCard } from '../shared/ActionCard';
import { ENRICHMENT_STATUS_VIEWS } from './enrichmentStatusViews';

export const EnrichmentCard = (): ReactElement | null => {
    const enrichment = useEnrichment();
    const { status, totalCount, matchedCount, isPaused } = enrichment;
    if (totalCount === 0) {
        return null;
    }
    if (status === 'finished') {
        return (
            <ActionCard
                icon={matchedCount > 0 ? 'checkmark' : 'search-outline'}
                tone={matchedCount > 0 ? 'success' : 'neutral'}
                title={`Found details for ${formatProgress({ completedCount: matchedCount, totalCount })}`}
                subtitle={
                    matchedCount < totalCount
                        ? 'For the rest, open the album and choose Find Details.'
                        : 'Your own entries were left as they are.'
                }
            />
        );
    }
    const { icon, title, hint } = ENRICHMENT_STATUS_VIEWS[status];
    return (
        <ActionCard
            icon={icon}
            title={title}
            subtitle={`${formatProgress(enrichment)} checked`}
            trailing={
                <IconButton
                    icon={isPaused ? 'play' : 'pause'}
                    label={isPaused ? 'Resume' : 'Pause'}
                    onPress={() => enrichment.setPaused(!isPaused)}
                />
            }
        >
            <ProgressBar label="Covers and tracks" progress={getProgressFraction(enrichment)} />
            <AppText variant="secondary" color="textMuted">
                {hint}
            </AppText>
        </ActionCard>
    );
};
