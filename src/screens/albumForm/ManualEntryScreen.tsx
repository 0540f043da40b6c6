import type { ReactElement } from 'react';

import { useAddAlbum } from '../../hooks/useAddAlbum';
import { useLocale } from '../../hooks/useLocale';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import type { AlbumDraft } from '../../types/album';
import type { RootScreenProps } from '../../types/navigation';
import { createAlbumDraft } from '../../utils/albumDraft';
import { AlbumForm } from './AlbumForm';

export const ManualEntryScreen = ({
    route,
    navigation,
}: RootScreenProps<'ManualEntry'>): ReactElement => {
    const { initialFields, scanItemId } = route.params;
    const list = useSettingsStore((state) => state.defaultList);
    const format = useSettingsStore((state) => state.defaultFormat);
    const { currency } = useLocale();
    const addAlbum = useAddAlbum();

    const closeForm = (draft: AlbumDraft): void => {
        // After a scan, return to the camera for the next album.
        if (scanItemId || initialFields.barcode) {
            navigation.goBack();
        } else {
            navigation.popTo('Home', {
                screen: draft.list === 'wishlist' ? 'WishList' : 'Collection',
            });
        }
    };

    return (
        <AlbumForm
            isNew
            initialDraft={createAlbumDraft({ list, format, currency, ...initialFields })}
            onSubmit={async (draft) => (await addAlbum(draft, { scanItemId })) !== null}
            onSaved={closeForm}
        />
    );
};
