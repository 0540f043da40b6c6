import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, BottomBar, Button } from '../../components';
import { useScanQueueStore } from '../../hooks/add/useScanQueue';
import { SPACING } from '../../theme';
import { AddQueueButton } from './AddQueueButton';
import { ScanItemRow } from './ScanItemRow';

const MAX_ROW_COUNT = 3;
/** The window height that each row needs in order to leave room for the viewfinder. */
const WINDOW_HEIGHT_PER_ROW = 260;

interface ScanQueuePanelProps {
    onOpenItem: (itemId: string) => void;
    onReview: () => void;
}

/** The latest scans, below the camera. */
export const ScanQueuePanel = ({ onOpenItem, onReview }: ScanQueuePanelProps): ReactElement => {
    const items = useScanQueueStore((state) => state.items);
    const { height, fontScale } = useWindowDimensions();
    const rowCount = Math.min(
        MAX_ROW_COUNT,
        Math.floor(height / fontScale / WINDOW_HEIGHT_PER_ROW),
    );

    if (items.length === 0) {
        return (
            <BottomBar style={styles.emptyPanel}>
                <AppText role="heading" variant="rowTitle">
                    Scan a whole shelf
                </AppText>
                <AppText variant="secondary" color="textMuted">
                    Show each barcode, then add them all at once.
                </AppText>
            </BottomBar>
        );
    }

    return (
        <BottomBar style={styles.panel}>
            <View>
                <View style={styles.heading}>
                    <AppText role="heading" variant="rowTitle" isTabular>
                        {items.length} scanned
                    </AppText>
                    <Button variant="text" label="Review All" onPress={onReview} />
                </View>
                {[...items]
                    .reverse()
                    .slice(0, rowCount)
                    .map((item) => (
                        <ScanItemRow key={item.id} item={item} onOpen={onOpenItem} />
                    ))}
            </View>
            <AddQueueButton />
        </BottomBar>
    );
};

const styles = StyleSheet.create({
    emptyPanel: { gap: SPACING.xs, paddingTop: SPACING.screen },
    panel: { gap: SPACING.sm, paddingTop: SPACING.sm },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        marginRight: -SPACING.sm,
        marginBottom: -SPACING.xs,
    },
});
