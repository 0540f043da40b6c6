import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RowGroup } from '../../components';
import { SPACING } from '../../theme';

export interface Fact {
    name: string;
    value: string | null | undefined;
}

export const FactList = ({ facts }: { facts: Fact[] }): ReactElement => (
    <RowGroup>
        {facts.map(({ name, value }) => (
            <View key={name} accessible style={styles.row}>
                <AppText color="textMuted" style={styles.name}>
                    {name}
                </AppText>
                <AppText selectable style={styles.value}>
                    {value}
                </AppText>
            </View>
        ))}
    </RowGroup>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        gap: SPACING.lg,
        paddingHorizontal: SPACING.lg,
        paddingVertical: 11,
    },
    name: { maxWidth: '50%' },
    value: { flex: 1, textAlign: 'right' },
});
