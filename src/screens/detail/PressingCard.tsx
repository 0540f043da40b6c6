import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '../../components';
import { SPACING } from '../../theme';
import type { AlbumDraft } from '../../types/album';
import { formatBarcode } from '../../utils/barcode';
import { formatDate, LIST_LABELS } from '../../utils/labels';
import { FactList } from '../shared/FactList';

/** The release fields of a stored album, or of a draft, which has no `addedAt`. */
export const PressingCard = ({ album }: { album: AlbumDraft }): ReactElement | null => {
    const facts = [
        { name: 'Label', value: album.label },
        { name: 'Catalog number', value: album.catalogNumber },
        { name: 'Country', value: album.country },
        { name: 'Edition', value: album.edition },
        { name: 'Barcode', value: album.barcode && formatBarcode(album.barcode) },
        { name: 'List', value: album.addedAt && LIST_LABELS[album.list] },
        { name: 'Added', value: album.addedAt && formatDate(album.addedAt) },
    ].filter(({ value }) => value);

    if (facts.length === 0) {
        return null;
    }
    return (
        <View style={styles.section}>
            <SectionLabel title="Details" />
            <FactList facts={facts} />
        </View>
    );
};

const styles = StyleSheet.create({ section: { gap: SPACING.sm, paddingTop: SPACING.sm } });
