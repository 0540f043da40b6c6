import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components';
import type { AlbumChanges } from '../../types/album';
import type { RootScreenProps } from '../../types/navigation';
import { formatBarcode } from '../../utils/barcode';
import { ReleaseSearchView } from './ReleaseSearchView';

export const SearchScreen = ({ navigation, route }: RootScreenProps<'Search'>): ReactElement => {
    const target = route.params;
    const { list, barcode, scanItemId } = target;

    const openManualEntry = (fields: AlbumChanges): void => {
        if (barcode) {
            // The barcode belongs to one album, so this search must not outlive its entry.
            navigation.replace('ManualEntry', {
                initialFields: { ...fields, list, barcode },
                scanItemId,
            });
        } else {
            navigation.navigate('ManualEntry', { initialFields: { ...fields, list } });
        }
    };

    return (
        <Screen>
            <ScreenHeader title="Search" />
            <ReleaseSearchView
                introduction={
                    barcode && `The album you add keeps barcode ${formatBarcode(barcode)}.`
                }
                onSelect={(release) => navigation.navigate('LookupResult', { target, release })}
                onEnterManually={openManualEntry}
            />
        </Screen>
    );
};
