import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumRow, AppText, Button, Card, Sheet } from '../../components';
import { SPACING } from '../../theme';
import type { Album } from '../../types/album';
import type { LookupResult } from '../../types/lookup';
import { joinDetails } from '../../utils/labels';
import { describeMissingDetails, selectMissingDetails } from '../../utils/missingDetails';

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
        <Sheet isOpen={isOpen} title="Use This Release?" onClose={onClose}>
            <AlbumRow
                album={release}
                format={release.format ?? album.format}
                lines={[joinDetails([release.artist, release.releaseYear])]}
            />
            {details.length > 0 ? (
                <>
                    <Card style={styles.card}>
                        {details.map(({ label, value }) => (
                            <View key={label} accessible style={styles.row}>
                                <AppText color="textMuted">{label}</AppText>
                                <AppText style={styles.value}>{value}</AppText>
                            </View>
                        ))}
                    </Card>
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

const styles = StyleSheet.create({
    card: { gap: SPACING.sm },
    row: { flexDirection: 'row', gap: SPACING.lg },
    value: { flex: 1, textAlign: 'right' },
});
