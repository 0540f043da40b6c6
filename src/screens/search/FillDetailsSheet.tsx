import type { ReactElement } from 'react';

import { AlbumRow, AppText, Button, Sheet } from '../../components';
import type { Album } from '../../types/album';
import type { LookupResult } from '../../types/lookup';
import { joinDetails } from '../../utils/labels';
import { describeMissingDetails, selectMissingDetails } from '../../utils/missingDetails';
import { FactList } from '../shared/FactList';

interface FillDetailsSheetProps {
    album: Album;
    release: LookupResult;
    isOpen: boolean;
    onConfirm: () => void;
    onClose: () => void;
}

/** Previews what `release` would add to `album`. */
export const FillDetailsSheet = ({
    album,
    release,
    isOpen,
    onConfirm,
    onClose,
}: FillDetailsSheetProps): ReactElement => {
    const details = describeMissingDetails(album, selectMissingDetails(album, release));
    return (
        <Sheet isOpen={isOpen} title="Use this release?" onClose={onClose}>
            <AlbumRow
                album={release}
                format={release.format ?? album.format}
                lines={[joinDetails([release.artist, release.releaseYear])]}
            />
            {details.length > 0 ? (
                <>
                    <FactList facts={details} />
                    <Button label="Fill In Details" onPress={onConfirm} />
                </>
            ) : (
                <>
                    <AppText color="textMuted">
                        Your album already has everything this release offers.
                    </AppText>
                    <Button variant="secondary" label="Pick Another" onPress={onClose} />
                </>
            )}
        </Sheet>
    );
};
