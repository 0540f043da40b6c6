import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components';
import { SPACING } from '../../theme';
import { DATE_ORDERS, type DateOrder } from '../../types/csvImport';
import { parseDate } from '../../utils/csv/dateValues';
import { formatDate } from '../../utils/labels';
import { ActionCard } from '../shared/ActionCard';

interface DateOrderCardProps {
    ambiguousDate: string;
    dateOrder: DateOrder | null;
    onChange: (dateOrder: DateOrder) => void;
}

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
    dayFirst: 'Day first',
    monthFirst: 'Month first',
};

export const DateOrderCard = ({
    ambiguousDate,
    dateOrder,
    onChange,
}: DateOrderCardProps): ReactElement => {
    const question = `Which date is ${ambiguousDate}?`;
    return (
        <ActionCard
            icon="calendar-outline"
            title={question}
            subtitle="Choose one to import. It applies to the whole file."
            isHighlighted={dateOrder === null}
        >
            <View role="radiogroup" aria-label={question} style={styles.options}>
                {DATE_ORDERS.map((order) => {
                    const date = parseDate(ambiguousDate, order);
                    return (
                        <Chip
                            key={order}
                            role="radio"
                            label={date ? formatDate(date) : DATE_ORDER_LABELS[order]}
                            isSelected={order === dateOrder}
                            onPress={() => onChange(order)}
                        />
                    );
                })}
            </View>
        </ActionCard>
    );
};

const styles = StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
