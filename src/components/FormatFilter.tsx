import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import type { AlbumFormat } from '../types/album';
import { FORMAT_LABELS } from '../utils/labels';
import { Chip } from './Chip';

const FILTER_VALUES = [undefined, 'vinyl', 'cd'] as const;

interface FormatFilterProps {
    /** `undefined` selects all formats. */
    value: AlbumFormat | undefined;
    onChange: (format: AlbumFormat | undefined) => void;
}

export const FormatFilter = memo(function FormatFilter({
    value,
    onChange,
}: FormatFilterProps): ReactElement {
    return (
        <View role="radiogroup" aria-label="Format filter" style={styles.row}>
            {FILTER_VALUES.map((format) => (
                <Chip
                    key={format ?? 'all'}
                    role="radio"
                    label={format ? FORMAT_LABELS[format] : 'All'}
                    isSelected={format === value}
                    onPress={() => onChange(format)}
                />
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
});
