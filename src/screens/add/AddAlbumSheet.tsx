import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button, Card, LIST_OPTIONS, ListRow, SegmentedControl, Sheet } from '../../components';
import { SIZES } from '../../theme';
import type { AlbumList } from '../../types/album';
import { ScanQueueBanner } from './ScanQueueBanner';

interface AddAlbumChoicesProps {
    initialList: AlbumList;
    onClose: () => void;
}

const AddAlbumChoices = ({ initialList, onClose }: AddAlbumChoicesProps): ReactElement => {
    const navigation = useNavigation();
    const [list, setList] = useState(initialList);

    const closeBefore = (openScreen: () => void) => (): void => {
        onClose();
        openScreen();
    };

    return (
        <>
            <SegmentedControl
                label="Add to"
                options={LIST_OPTIONS}
                value={list}
                onChange={setList}
            />
            <ScanQueueBanner onPress={closeBefore(() => navigation.navigate('ScanQueue'))} />
            <Card isPadded={false}>
                <ListRow
                    icon="barcode-outline"
                    iconSize={SIZES.rowCover}
                    title="Scan Barcode"
                    subtitle="One album or a whole shelf"
                    onPress={closeBefore(() => navigation.navigate('Scanner', { list }))}
                />
            </Card>
            <Card isPadded={false}>
                <ListRow
                    icon="search"
                    iconSize={SIZES.rowCover}
                    title="Search"
                    subtitle="By artist and title"
                    onPress={closeBefore(() => navigation.navigate('Search', { list }))}
                />
            </Card>
            <Button
                variant="secondary"
                icon="create-outline"
                label="Enter Manually"
                onPress={closeBefore(() =>
                    navigation.navigate('ManualEntry', { initialFields: { list } }),
                )}
            />
        </>
    );
};

export const AddAlbumSheet = ({
    isOpen,
    ...choicesProps
}: AddAlbumChoicesProps & { isOpen: boolean }): ReactElement => (
    <Sheet isOpen={isOpen} title="Add Album" onClose={choicesProps.onClose}>
        <AddAlbumChoices {...choicesProps} />
    </Sheet>
);
