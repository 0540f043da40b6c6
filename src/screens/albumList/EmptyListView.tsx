import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, StateView } from '../../components';
import type { AlbumList } from '../../types/album';

const HEADINGS = {
    collection: { icon: 'barcode-outline', title: 'Start your collection' },
    wishlist: { icon: 'heart-outline', title: 'Start your wish list' },
} as const;

interface EmptyListViewProps {
    list: AlbumList;
    bottomInset: number;
}

export const EmptyListView = ({ list, bottomInset }: EmptyListViewProps): ReactElement => {
    const navigation = useNavigation();
    return (
        <StateView
            {...HEADINGS[list]}
            message="No albums yet – scan a barcode or search to add one."
            bottomInset={bottomInset}
        >
            <Button
                icon="barcode-outline"
                label="Scan Barcode"
                onPress={() => navigation.navigate('Scanner', { list })}
            />
            <Button
                variant="secondary"
                icon="search"
                label="Search"
                onPress={() => navigation.navigate('Search', { list })}
            />
            <Button
                variant="text"
                label="Import a CSV file"
                onPress={() => navigation.navigate('Import')}
            />
        </StateView>
    );
};
