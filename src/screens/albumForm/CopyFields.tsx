import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import type { Album } from '../../types/album';
import { DateField } from './DateField';
import { FieldRow } from './FieldRow';
import { GradeField } from './GradeField';

const GRADE_FIELDS = [
    { name: 'mediaGrade', label: 'Media grade' },
    { name: 'sleeveGrade', label: 'Sleeve grade' },
] as const;

/** Edits `purchaseDate` of the enclosing FormProvider. */
export const PurchaseDateField = (): ReactElement => (
    <Controller<Pick<Album, 'purchaseDate'>>
        name="purchaseDate"
        render={({ field }) => (
            <DateField label="Purchased" value={field.value} onChange={field.onChange} />
        )}
    />
);

/** Edits `mediaGrade` and `sleeveGrade` of the enclosing FormProvider. */
export const GradeFields = (): ReactElement => (
    <FieldRow hasShortValues>
        {GRADE_FIELDS.map(({ name, label }) => (
            <Controller<Pick<Album, typeof name>>
                key={name}
                name={name}
                render={({ field }) => (
                    <GradeField label={label} value={field.value} onChange={field.onChange} />
                )}
            />
        ))}
    </FieldRow>
);
