import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components';
import { useSuggestions } from '../../hooks/useSuggestions';
import { SPACING } from '../../theme';
import type { SuggestedField } from '../../types/album';

interface SuggestionChipsProps {
    field: SuggestedField;
    /** The text typed so far. */
    value: string;
    onSelect: (value: string) => void;
}

/** The values of `field` already in use, as a row that scrolls to the screen's edges. */
export const SuggestionChips = ({
    field,
    value,
    onSelect,
}: SuggestionChipsProps): ReactElement | null => {
    const suggestions = useSuggestions(field, value);
    if (suggestions.length === 0) {
        return null;
    }
    return (
        <ScrollView
            horizontal
            scrollsToTop={false}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.row}
            contentContainerStyle={styles.content}
        >
            {suggestions.map((suggestion) => (
                <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
            ))}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    row: { flexGrow: 0, marginHorizontal: -SPACING.screen, marginVertical: -SPACING.xs },
    content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
