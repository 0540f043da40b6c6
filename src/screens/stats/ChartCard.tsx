import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '../../components';
import { SPACING } from '../../theme';

interface ChartCardProps {
    title: string;
    subtitle?: string;
    actions?: ReactNode;
    children: ReactNode;
}

export const ChartCard = ({ title, subtitle, actions, children }: ChartCardProps): ReactElement => (
    <Card style={styles.card}>
        <View style={styles.header}>
            <View style={styles.titles}>
                <AppText role="heading" variant="rowTitle">
                    {title}
                </AppText>
                {!!subtitle && (
                    <AppText variant="secondary" color="textMuted">
                        {subtitle}
                    </AppText>
                )}
            </View>
            {actions}
        </View>
        {children}
    </Card>
);

const styles = StyleSheet.create({
    card: { gap: SPACING.sm },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    titles: { flex: 1 },
});
