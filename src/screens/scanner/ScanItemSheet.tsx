import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AppText, Button, LIST_OPTIONS, SegmentedControl, Sheet } from '../../components';
import { usePendingStatus, useRetryLookups, useScanQueueStore } from '../../hooks/add/useScanQueue';
import { useScanQueueEditing } from '../../hooks/add/useScanQueueEditing';
import type { ScanItem } from '../../types/scanQueue';
import { formatBarcode } from '../../utils/barcode';
import { PressingList } from '../lookup/PressingList';
import { SCAN_STATUSES } from './scanStatuses';

interface ScanItemOptionsProps {
    item: ScanItem;
    onClose: () => void;
}

const ScanItemOptions = ({ item, onClose }: ScanItemOptionsProps): ReactElement => {
    const navigation = useNavigation();
    const pendingStatus = usePendingStatus();
    const retryLookups = useRetryLookups();
    const { updateItems } = useScanQueueEditing();
    const { id: scanItemId, barcode, list, pressings } = item;

    const openSearch = (): void => {
        onClose();
        navigation.navigate('Search', { list, barcode, scanItemId });
    };

    const openManualEntry = (): void => {
        onClose();
        navigation.navigate('ManualEntry', { initialFields: { list, barcode }, scanItemId });
    };

    if (pressings?.length) {
        return (
            <>
                <PressingList
                    pressings={pressings}
                    selectedIndex={item.pressingIndex}
                    onSelect={(pressingIndex) => updateItems([item], { pressingIndex })}
                />
                <SegmentedControl
                    label="Add this album to"
                    options={LIST_OPTIONS}
                    value={list}
                    onChange={(newList) => updateItems([item], { list: newList })}
                />
                <Button label="Done" onPress={onClose} />
                <Button variant="text" label="Search for Another Pressing" onPress={openSearch} />
            </>
        );
    }

    const status = pressings ? 'unmatched' : pendingStatus;
    return (
        <>
            <AppText color="textMuted">{SCAN_STATUSES[status].explanation}</AppText>
            {status === 'unmatched' && <Button icon="search" label="Search" onPress={openSearch} />}
            {status === 'unreachable' && (
                <Button label="Retry" icon="refresh" onPress={retryLookups} />
            )}
            <Button
                variant="secondary"
                icon="create-outline"
                label="Enter Manually"
                onPress={openManualEntry}
            />
        </>
    );
};

interface ScanItemSheetProps {
    /** Null closes the sheet. */
    itemId: string | null;
    onClose: () => void;
}

export const ScanItemSheet = ({ itemId, onClose }: ScanItemSheetProps): ReactElement | null => {
    // The item stays rendered during the exit animation.
    const [shownItemId, setShownItemId] = useState(itemId);
    if (itemId !== null && itemId !== shownItemId) {
        setShownItemId(itemId);
    }
    const item = useScanQueueStore(({ items }) => items.find(({ id }) => id === shownItemId));
    if (!item) {
        return null;
    }
    return (
        <Sheet
            isOpen={itemId !== null}
            title={
                (item.pressings?.length ?? 0) > 1
                    ? 'Choose a Pressing'
                    : formatBarcode(item.barcode)
            }
            onClose={onClose}
        >
            <ScanItemOptions item={item} onClose={onClose} />
        </Sheet>
    );
};
