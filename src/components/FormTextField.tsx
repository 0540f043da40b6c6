import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
    TextFieldProps,
    'ref' | 'value' | 'onChangeText' | 'error'
> {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
}

/** A TextField bound to the react-hook-form field `name`. Focus it with the form's `setFocus`. */
export const FormTextField = <Values extends FieldValues, Output>({
    control,
    name,
    onBlur,
    ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement => (
    <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
            <TextField
                {...fieldProps}
                ref={field.ref}
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={field.onChange}
                onBlur={(event) => {
                    field.onBlur();
                    onBlur?.(event);
                }}
            />
        )}
    />
);
