import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, type ViewProps } from 'react-native';

import { Button, SelectField, Sheet } from '../../components';
import { useTheme } from '../../theme';
import { formatDate } from '../../utils/labels';

interface DateFieldProps {
    label: string;
    /** A calendar date, `yyyy-MM-dd`. */
    value: string | null;
    onChange: (value: string | null) => void;
    style?: ViewProps['style'];
}

interface InlineCalendarProps {
    initialDate: Date;
    onSelect: (date: Date | null) => void;
}

const InlineCalendar = ({ initialDate, onSelect }: InlineCalendarProps): ReactElement => {
    const { scheme, colors } = useTheme();
    const [date, setDate] = useState(initialDate);
    return (
        <>
            <DateTimePicker
                testID="date-picker"
                display="inline"
                value={date}
                themeVariant={scheme}
                accentColor={colors.accent}
                onValueChange={(_event, pickedDate) => setDate(pickedDate)}
                style={styles.calendar}
            />
            <Button
                label={`Use ${formatDate(date.toISOString())}`}
                onPress={() => onSelect(date)}
            />
            <Button variant="secondary" label="Clear" onPress={() => onSelect(null)} />
        </>
    );
};

/** Opens the platform's date picker: a dialog on Android, a calendar in a sheet on iOS. */
export const DateField = ({ label, value, onChange, style }: DateFieldProps): ReactElement => {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const initialDate = value ? parseISO(value) : new Date();

    const selectDate = (date: Date | null): void => {
        setIsSheetOpen(false);
        onChange(date && formatISO(date, { representation: 'date' }));
    };

    const openPicker = (): void => {
        if (Platform.OS !== 'android') {
            setIsSheetOpen(true);
            return;
        }
        DateTimePickerAndroid.open({
            value: initialDate,
            neutralButton: { label: 'Clear' },
            onValueChange: (_event, date) => selectDate(date),
            onNeutralButtonPress: () => selectDate(null),
        });
    };

    return (
        <>
            <SelectField
                label={label}
                value={value && formatDate(value)}
                icon="calendar-outline"
                onPress={openPicker}
                style={style}
            />
            <Sheet isOpen={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
                <InlineCalendar initialDate={initialDate} onSelect={selectDate} />
            </Sheet>
        </>
    );
};

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
