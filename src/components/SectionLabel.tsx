import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { AppText } from './AppText';

interface SectionLabelProps {
    title: string;
    /** Right-aligned text, such as a count. */
    detail?: string;
}

export const SectionLabel = ({ title, detail }: SectionLabelProps): ReactElement => (
    <View style={styles.row}>
        <AppText role="heading" variant="label" color="textMuted">
            {title}
        </AppText>
        {!!detail && (
            <AppText variant="label" color="textMuted" isTabular>
                {detail}
            </AppText>
        )}
    </View>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: SPACING.md,
        paddingHorizontal: 6,
        paddingTop: SPACING.sm,
    },
});
