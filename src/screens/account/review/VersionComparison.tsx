import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, BottomBar } from '../../../components';
import { SPACING } from '../../../theme';
import type { Album } from '../../../types/album';
import { listDifferences } from '../../../utils/albumComparison';
import { useListPadding } from '../../shared/useListPadding';
import { DifferenceRow } from './DifferenceRow';
import { VersionCard } from './VersionCard';

const COLUMN_INDEXES = [0, 1] as const;

interface VersionComparisonProps {
    message: string;
    /** The first is selected initially, and may be a deletion. */
    albums: [Album, Album];
    labels: [string, string];
    renderActions(selectedAlbum: Album): ReactNode;
}

/** Shows the fields that differ between two albums side by side, and lets the user select one. */
export const VersionComparison = ({
    message,
    albums,
    labels,
    renderActions,
}: VersionComparisonProps): ReactElement => {
    const [selectedIndex, setSelectedIndex] = useState<0 | 1>(0);
    const listPadding = useListPadding();
    const [, { title, artist }] = albums;

    const header = (
        <View>
            <AppText role="heading" variant="subheading" numberOfLines={2}>
                {title}
            </AppText>
            <AppText numberOfLines={1}>{artist}</AppText>
            <AppText variant="secondary" style={styles.message}>
                {message}
            </AppText>
            <View role="radiogroup" aria-label="Version to keep" style={styles.versions}>
                {COLUMN_INDEXES.map((index) => (
                    <VersionCard
                        key={index}
                        label={labels[index]}
                        album={albums[index]}
                        isSelected={index === selectedIndex}
                        onPress={() => setSelectedIndex(index)}
                    />
                ))}
            </View>
        </View>
    );

    return (
        <>
            <FlashList
                data={listDifferences(...albums)}
                keyExtractor={({ label }) => label}
                contentContainerStyle={{ ...listPadding, paddingBottom: SPACING.lg }}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <AppText color="textMuted" isCentered style={styles.message}>
                        Every detail is the same in both.
                    </AppText>
                }
                renderItem={({ item }) => (
                    <DifferenceRow
                        difference={item}
                        albums={albums}
                        selectedIndex={selectedIndex}
                    />
                )}
            />
            <BottomBar>{renderActions(albums[selectedIndex])}</BottomBar>
        </>
    );
};

const styles = StyleSheet.create({
    message: { paddingVertical: SPACING.md },
    versions: { flexDirection: 'row', gap: SPACING.sm },
});
