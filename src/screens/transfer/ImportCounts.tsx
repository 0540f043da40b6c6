import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '../../components';
import { type ColorRole, SPACING } from '../../theme';

interface ImportCountsProps {
    newCount: number;
    presentCount: number;
    skippedCount: number;
}

export const ImportCounts = ({
    newCount,
    presentCount,
    skippedCount,
}: ImportCountsProps): ReactElement => {
    const tiles: { label: string; count: number; color: ColorRole }[] = [
        { label: 'new', count: newCount, color: 'accent' },
        { label: 'already here', count: presentCount, color: 'text' },
        { label: 'skipped', count: skippedCount, color: 'text' },
    ];
    return (
        <View style={styles.row}>
            {tiles.map(({ label, count, color }) => (
                <Card
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${count.toLocaleString()} ${label}`}
                    isPadded={false}
                    style={styles.tile}
                >
                    <AppText variant="heading" color={count > 0 ? color : 'textMuted'} isTabular>
                        {count.toLocaleString()}
                    </AppText>
                    <AppText variant="secondary" color="textMuted">
                        {label}
                    </AppText>
                </Card>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    tile: { flexGrow: 1, minWidth: '28%', paddingHorizontal: 14, paddingVertical: SPACING.md },
});
