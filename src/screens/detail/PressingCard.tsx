import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RowGroup, SectionLabel } from '../../components';
import { SPACING } from '../../theme';
import type { Album } from '../../types/album';
import { formatBarcode } from '../../utils/barcode';
import { formatDate, LIST_LABELS } from '../../utils/labels';

export const PressingCard = ({ album }: { album: Album }): ReactElement => {
    const facts = [
        { name: 'Label', value: album.label },
        { name: 'Catalog number', value: album.catalogNumber },
        { name: 'Country', value: album.country },
        { name: 'Edition', value: album.edition },
        { name: 'Barcode', value: album.barcode && formatBarcode(album.barcode) },
        { name: 'List', value: LIST_LABELS[album.list] },
        { name: 'Added', value: formatDate(album.addedAt) },
    ].filter(({ value }) => value);

    return (
        <View style={styles.section}>
            <SectionLabel title="Details" />
            <RowGroup>
                {facts.map(({ name, value }) => (
                    <View key={name} accessible style={styles.row}>
                        <AppText color="textMuted" style={styles.name}>
                            {name}
                        </AppText>
                        <AppText selectable style={styles.value}>
                            {value}
                        </AppText>
                    </View>
                ))}
            </RowGroup>
        </View>
    );
};

const styles = StyleSheet.create({
    section: { gap: SPACING.sm, paddingTop: SPACING.sm },
    row: {
        flexDirection: 'row',
        gap: SPACING.lg,
        paddingHorizontal: SPACING.lg,
        paddingVertical: 11,
    },
    name: { maxWidth: '50%' },
    value: { flex: 1, textAlign: 'right' },
});
