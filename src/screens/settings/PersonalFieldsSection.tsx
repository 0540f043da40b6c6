import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type IconName, RowGroup, SectionLabel, ToggleRow } from '../../components';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import type { PersonalFieldGroup } from '../../types/settings';

const FIELD_ROWS: { field: PersonalFieldGroup; title: string; icon: IconName }[] = [
    { field: 'rating', title: 'Rating', icon: 'star-outline' },
    { field: 'notes', title: 'Notes', icon: 'document-text-outline' },
    { field: 'price', title: 'Price', icon: 'pricetag-outline' },
    { field: 'purchaseDate', title: 'Purchase date', icon: 'calendar-outline' },
    { field: 'store', title: 'Store', icon: 'storefront-outline' },
    { field: 'grades', title: 'Condition', icon: 'ribbon-outline' },
    { field: 'location', title: 'Location', icon: 'location-outline' },
];

export const PersonalFieldsSection = (): ReactElement => {
    const visibleFields = useSettingsStore((state) => state.visibleFields);
    const updateSettings = useSettingsStore((state) => state.updateSettings);
    return (
        <>
            <SectionLabel title="Personal fields to show" />
            <RowGroup>
                {FIELD_ROWS.map(({ field, ...rowProps }) => (
                    <ToggleRow
                        key={field}
                        {...rowProps}
                        value={visibleFields[field]}
                        onChange={(isVisible) =>
                            updateSettings({
                                visibleFields: { ...visibleFields, [field]: isVisible },
                            })
                        }
                    />
                ))}
            </RowGroup>
            <AppText variant="caption" color="textMuted" style={styles.footnote}>
                Hiding a field keeps what you entered in it.
            </AppText>
        </>
    );
};

const styles = StyleSheet.create({
    footnote: { paddingHorizontal: 6 },
});
