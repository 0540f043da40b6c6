import { useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { OptionSheet, SelectField } from '../../components';
import { GRADES, type Grade } from '../../types/album';
import { GRADE_LABELS } from '../../utils/labels';

const GRADE_OPTIONS = [
    ...GRADES.map((grade) => ({ value: grade, label: `${GRADE_LABELS[grade]} (${grade})` })),
    { value: null, label: 'Not graded' },
];

interface GradeFieldProps {
    label: string;
    value: Grade | null;
    onChange: (value: Grade | null) => void;
    style?: ViewProps['style'];
}

export const GradeField = ({ label, value, onChange, style }: GradeFieldProps): ReactElement => {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <SelectField
                label={label}
                value={value}
                onPress={() => setIsSheetOpen(true)}
                style={style}
            />
            <OptionSheet
                isOpen={isSheetOpen}
                title={label}
                options={GRADE_OPTIONS}
                value={value}
                onChange={onChange}
                onClose={() => setIsSheetOpen(false)}
            />
        </>
    );
};
