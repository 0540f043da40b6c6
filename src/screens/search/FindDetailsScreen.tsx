import { useState, type ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components';
import { useBarcodeLookup } from '../../hooks/add/useReleaseLookup';
import { useAlbum } from '../../hooks/useAlbumQuery';
import { useUndoableUpdate } from '../../hooks/useUndoableUpdate';
import type { Album } from '../../types/album';
import type { LookupResult } from '../../types/lookup';
import type { RootScreenProps } from '../../types/navigation';
import { normalizeBarcode } from '../../utils/barcode';
import { selectMissingDetails } from '../../utils/missingDetails';
import { AlbumUnavailable } from '../detail/AlbumUnavailable';
import { FillDetailsSheet } from './FillDetailsSheet';
import { ReleaseSearchView } from './ReleaseSearchView';

interface DetailsFinderProps {
    album: Album;
    onFilled: () => void;
}

const DetailsFinder = ({ album, onFilled }: DetailsFinderProps): ReactElement => {
    const updateAlbums = useUndoableUpdate();
    const barcode = album.barcode && normalizeBarcode(album.barcode);
    const { data: barcodePressings } = useBarcodeLookup(barcode);
    const [release, setRelease] = useState<LookupResult | null>(null);
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    const previewRelease = (selectedRelease: LookupResult): void => {
        setRelease(selectedRelease);
        setIsSheetOpen(true);
    };

    const fillDetails = async (source: LookupResult): Promise<void> => {
        setIsSheetOpen(false);
        const isFilled = await updateAlbums(
            [album.id],
            (storedAlbum) => selectMissingDetails(storedAlbum, source),
            'Details filled in',
        );
        if (isFilled) {
            onFilled();
        }
    };

    return (
        <Screen>
            <ScreenHeader title="Find Details" />
            <ReleaseSearchView
                introduction="Pick your release. Only empty fields are filled in."
                initialTerms={{
                    artist: album.artist,
                    title: album.title,
                    catalogNumber: album.catalogNumber ?? '',
                }}
                initialFormat={album.format}
                suggestedReleases={barcodePressings}
                getNote={(result) =>
                    barcode && result.barcode === barcode ? 'Matches your barcode' : null
                }
                onSelect={previewRelease}
            />
            {release && (
                <FillDetailsSheet
                    album={album}
                    release={release}
                    isOpen={isSheetOpen}
                    onConfirm={() => fillDetails(release)}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </Screen>
    );
};

export const FindDetailsScreen = ({
    navigation,
    route,
}: RootScreenProps<'FindDetails'>): ReactElement => {
    const query = useAlbum(route.params.albumId);
    return query.data && !query.data.deleted ? (
        <DetailsFinder album={query.data} onFilled={navigation.goBack} />
    ) : (
        <AlbumUnavailable query={query} />
    );
};
