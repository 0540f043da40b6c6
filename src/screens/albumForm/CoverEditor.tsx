import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AlbumCover, Chip } from '../../components';
import { useCoverPhoto } from '../../hooks/useCoverPhoto';
import { SPACING } from '../../theme';
import type { PhotoSource } from '../../types/services';
import { useAlbumFormContext } from './albumFormContext';

const COVER_SIZE = 104;

export const CoverEditor = (): ReactElement => {
    const { control } = useAlbumFormContext();
    const [artist, title, coverUrl] = useWatch({ control, name: ['artist', 'title', 'coverUrl'] });
    const { value: customCoverKey, onChange } = useController({
        control,
        name: 'customCoverKey',
    }).field;
    const pickCoverPhoto = useCoverPhoto();

    const replaceCover = async (source: PhotoSource): Promise<void> => {
        const key = await pickCoverPhoto(source);
        if (key) {
            onChange(key);
        }
    };

    return (
        <View style={styles.row}>
            <AlbumCover album={{ artist, title, coverUrl, customCoverKey }} size={COVER_SIZE} />
            <View style={styles.actions}>
                <Chip
                    label="Take Photo"
                    icon="camera-outline"
                    onPress={() => replaceCover('camera')}
                />
                <Chip
                    label="Choose Photo"
                    icon="image-outline"
                    onPress={() => replaceCover('library')}
                />
                {!!customCoverKey && (
                    <Chip label="Remove Photo" icon="close" onPress={() => onChange(null)} />
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
    actions: { flex: 1, alignItems: 'flex-start' },
});
