import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow } from '../../components';
import { createThemedStyles, SPACING } from '../../theme';

interface ActionCardProps extends ComponentProps<typeof ListRow> {
    isHighlighted?: boolean;
    children?: ReactNode;
}

/** A card with a row as its heading and controls below it. */
export const ActionCard = ({
    isHighlighted = false,
    children,
    ...rowProps
}: ActionCardProps): ReactElement => {
    const styles = useStyles();
    return (
        <Card
            isPadded={false}
            style={[!!children && styles.withControls, isHighlighted && styles.highlighted]}
        >
            <ListRow {...rowProps} />
            {!!children && <View style={styles.controls}>{children}</View>}
        </Card>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        withControls: { paddingTop: SPACING.xs },
        highlighted: { borderColor: colors.accent },
        controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
    }),
);
