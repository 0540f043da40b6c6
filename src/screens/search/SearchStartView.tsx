import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, ListRow, RowGroup, SectionLabel, StateView } from '../../components';
import { formatSearchTerms, MIN_SEARCH_LENGTH, type SearchTerms } from '../../utils/searchTerms';
import { useListPadding } from '../shared/useListPadding';

interface SearchStartViewProps {
    recentSearches: SearchTerms[];
    isCatalogMode: boolean;
    onSelect: (terms: SearchTerms) => void;
    onClear: () => void;
}

/** Shown until enough is typed to search: the recent searches, or what to type. */
export const SearchStartView = ({
    recentSearches,
    isCatalogMode,
    onSelect,
    onClear,
}: SearchStartViewProps): ReactElement => {
    const listPadding = useListPadding();
    if (recentSearches.length === 0) {
        return isCatalogMode ? (
            <StateView
                icon="pricetag-outline"
                title="Find a record without a barcode"
                message="Type the number on the spine or the label, such as CL 1355. Spaces and dashes don't matter."
            />
        ) : (
            <StateView
                icon="search"
                title="Find an album"
                message={`Type at least ${MIN_SEARCH_LENGTH} characters of the artist, the title or both.`}
            />
        );
    }
    return (
        <ScrollView
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={listPadding}
        >
            <View style={styles.heading}>
                <SectionLabel title="Recent searches" />
                <Button
                    variant="text"
                    label="Clear"
                    aria-label="Clear recent searches"
                    onPress={onClear}
                />
            </View>
            <RowGroup>
                {recentSearches.map((terms, index) => (
                    <ListRow
                        key={index}
                        tone="neutral"
                        icon={terms.catalogNumber ? 'pricetag-outline' : 'time-outline'}
                        title={formatSearchTerms(terms)}
                        onPress={() => onSelect(terms)}
                    />
                ))}
            </RowGroup>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
    },
});
