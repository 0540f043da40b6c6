import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormatFilter, IconButton, SearchField } from '../../components';
import { SPACING } from '../../theme';
import { SortControl } from './SortControl';
import type { AlbumBrowserState } from './useAlbumBrowser';

type AlbumToolbarProps = Omit<AlbumBrowserState, 'columnLayout' | 'albumWindow' | 'selection'>;

const LayoutButton = memo(function LayoutButton({
    preferences,
    updatePreferences,
}: Pick<AlbumToolbarProps, 'preferences' | 'updatePreferences'>): ReactElement {
    const isGrid = preferences.layout === 'grid';
    return (
        <IconButton
            variant="surface"
            size={48}
            icon={isGrid ? 'list' : 'grid-outline'}
            label={isGrid ? 'Show as list' : 'Show as grid'}
            onPress={() => updatePreferences({ layout: isGrid ? 'list' : 'grid' })}
        />
    );
});

export const AlbumToolbar = memo(function AlbumToolbar({
    filter,
    searchText,
    setSearchText,
    format,
    setFormat,
    preferences,
    updatePreferences,
}: AlbumToolbarProps): ReactElement {
    return (
        <View style={styles.toolbar}>
            <View style={styles.row}>
                <SearchField
                    placeholder="Search your albums"
                    value={searchText}
                    onChangeText={setSearchText}
                    style={styles.searchField}
                />
                <LayoutButton preferences={preferences} updatePreferences={updatePreferences} />
            </View>
            <View style={styles.chips}>
                {!filter.format && <FormatFilter value={format} onChange={setFormat} />}
                <SortControl sort={preferences} onChange={updatePreferences} />
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    toolbar: {
        gap: 6,
        paddingHorizontal: SPACING.screen,
        paddingTop: SPACING.xs,
        paddingBottom: 2,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    searchField: { flex: 1 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
