import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, StateView } from '../../components';
import type { AlbumCriteria } from '../../types/albumList';
import { FORMAT_LABELS } from '../../utils/labels';
import type { AlbumBrowserState } from './useAlbumBrowser';

interface NoMatchesViewProps extends Pick<AlbumBrowserState, 'setSearchText' | 'setFormat'> {
    criteria: AlbumCriteria;
    bottomInset: number;
}

export const NoMatchesView = memo(function NoMatchesView({
    criteria: { searchText, filter },
    setSearchText,
    setFormat,
    bottomInset,
}: NoMatchesViewProps): ReactElement {
    const subject = filter.format ? `No ${FORMAT_LABELS[filter.format]} albums` : 'No albums';

    const clearCriteria = (): void => {
        setSearchText('');
        setFormat(undefined);
    };

    return (
        <View style={StyleSheet.absoluteFill}>
            <StateView
                icon="search"
                title="Nothing found"
                message={
                    searchText ? `${subject} here match “${searchText}”.` : `${subject} here yet.`
                }
                bottomInset={bottomInset}
            >
                <Button variant="secondary" label="Show All Albums" onPress={clearCriteria} />
            </StateView>
        </View>
    );
});
