import type { ReactElement } from 'react';

import { AlbumRow, AppText, Badge, Icon } from '../../components';
import { useReleaseMatches } from '../../hooks/add/useAlbumMatches';
import { useCreateDraft } from '../../hooks/add/useCreateDraft';
import type { LookupResult } from '../../types/lookup';
import { FORMAT_LABELS, joinDetails } from '../../utils/labels';
import { getOwnership, type Ownership } from '../../utils/ownership';
import { getOtherCopiesTitle } from '../../utils/ownershipLabels';

const COVER_SIZE = 64;

const renderTrailing = ({ ownedCopy, wish }: Ownership): ReactElement => {
    if (ownedCopy) {
        return <Badge tone="success" label="Owned" />;
    }
    return wish ? (
        <Badge tone="accent" label="Wish List" />
    ) : (
        <Icon name="chevron-forward" size={18} color="textMuted" />
    );
};

interface SearchResultRowProps {
    release: LookupResult;
    /** Replaces the marks of owned and wished albums. Null shows nothing instead. */
    note?: string | null;
    onPress: () => void;
}

export const SearchResultRow = ({ release, note, onPress }: SearchResultRowProps): ReactElement => {
    const draft = useCreateDraft()(release);
    const matches = useReleaseMatches(draft) ?? [];
    const ownership = getOwnership(draft, note === undefined ? matches : []);
    const { ownedCopy, otherCopies } = ownership;
    const hasOtherCopy = !ownedCopy && otherCopies.length > 0;
    const shownNote = hasOtherCopy ? getOtherCopiesTitle(draft.format, otherCopies) : note;
    return (
        <AlbumRow
            album={release}
            format={draft.format}
            coverSize={COVER_SIZE}
            lines={[joinDetails([release.artist, release.releaseYear])]}
            trailing={renderTrailing(ownership)}
            onPress={onPress}
        >
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
                {joinDetails([
                    release.format && FORMAT_LABELS[release.format],
                    release.country,
                    release.catalogNumber ?? release.label,
                    release.edition,
                ])}
            </AppText>
            {!!shownNote && (
                <AppText
                    variant="caption"
                    color={hasOtherCopy ? 'success' : 'accent'}
                    numberOfLines={1}
                >
                    {shownNote}
                </AppText>
            )}
        </AlbumRow>
    );
};
