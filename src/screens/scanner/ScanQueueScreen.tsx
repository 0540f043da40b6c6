import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
    AppText,
    BottomBar,
    Button,
    Chip,
    LIST_OPTIONS,
    Screen,
    ScreenHeader,
    SegmentedControl,
    StateView,
} from '../../components';
import { useScanQueueStore } from '../../hooks/add/useScanQueue';
import { useScanQueueEditing } from '../../hooks/add/useScanQueueEditing';
import { SPACING } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import { getSharedList, summarizeScanQueue } from '../../utils/scanQueue';
import { useListPadding } from '../shared/useListPadding';
import { AddQueueButton } from './AddQueueButton';
import { ScanItemRow } from './ScanItemRow';
import { ScanItemSheet } from './ScanItemSheet';

/** The whole scan queue, without the camera. */
export const ScanQueueScreen = ({ navigation }: RootScreenProps<'ScanQueue'>): ReactElement => {
    const items = useScanQueueStore((state) => state.items);
    const { updateItems, removeItems } = useScanQueueEditing();
    const listPadding = useListPadding();
    const [openItemId, setOpenItemId] = useState<string | null>(null);

    if (items.length === 0) {
        return (
            <Screen>
                <ScreenHeader title="Scan Queue" />
                <StateView
                    icon="checkmark-done-outline"
                    title="Nothing waiting"
                    message="Batch scans and barcodes saved for later appear here."
                >
                    <Button label="Done" onPress={navigation.goBack} />
                </StateView>
            </Screen>
        );
    }

    return (
        <Screen>
            <ScreenHeader title="Scan Queue" />
            <FlashList
                data={[...items].reverse()}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <ScanItemRow item={item} onOpen={setOpenItemId} />}
                contentContainerStyle={{ ...listPadding, paddingBottom: SPACING.lg }}
                ListHeaderComponent={
                    <View style={styles.summary}>
                        <AppText variant="label" style={styles.summaryText}>
                            {summarizeScanQueue(items)}
                        </AppText>
                        <Chip label="Remove All" onPress={() => removeItems(items)} />
                    </View>
                }
            />
            <BottomBar>
                <SegmentedControl
                    label="Add all to"
                    options={LIST_OPTIONS}
                    value={getSharedList(items)}
                    onChange={(list) => updateItems(items, { list })}
                />
                <AddQueueButton />
            </BottomBar>
            <ScanItemSheet itemId={openItemId} onClose={() => setOpenItemId(null)} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    summaryText: { flex: 1 },
});
