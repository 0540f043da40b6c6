import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles, SPACING } from '../theme';
import { Card } from './Card';

/** A card that draws a divider between its direct children. */
export const RowGroup = ({ children, ...viewProps }: ViewProps): ReactElement => {
    const styles = useStyles();
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <Card {...viewProps} isPadded={false}>
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <View style={styles.divider} />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
    }),
);
