import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type DefaultValues, type Path } from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, getErrorMessage } from '../../utils/errors';

export interface FormSubmission {
    isSubmitting: boolean;
    /** A failure that belongs to no single field. */
    errorMessage: string | undefined;
    submitForm(): void;
}

interface AccountForm<Values extends Record<string, string>> extends FormSubmission {
    control: Control<Values>;
    getValues(): Values;
    focusField(name: Path<Values>): void;
}

/** Validates with `schema`, calls `onSubmit`, and shows the server's errors beside their fields. */
export const useAccountForm = <Values extends Record<string, string>>(
    schema: z.ZodType<Values, Values>,
    defaultValues: DefaultValues<Values>,
    onSubmit: (values: Values) => Promise<void>,
): AccountForm<Values> => {
    const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm<Values>({
        resolver: zodResolver(schema),
        defaultValues,
    });
    const { isSubmitting, errors } = formState;

    const showError = (error: unknown): void => {
        const messagesByField = (error instanceof ApiError && error.refusal?.fields) || {};
        const fieldErrors = Object.entries(messagesByField).filter(([name]) => name in getValues());
        for (const [name, messages] of fieldErrors) {
            setError(name as Path<Values>, { message: messages.join(' ') }, { shouldFocus: true });
        }
        if (fieldErrors.length === 0) {
            setError('root', { message: getErrorMessage(error) });
        }
    };

    return {
        control,
        getValues,
        focusField: setFocus,
        isSubmitting,
        errorMessage: errors.root?.message,
        submitForm() {
            // The return key stays active while the button is disabled.
            if (!isSubmitting) {
                void handleSubmit((values) => onSubmit(values).catch(showError))();
            }
        },
    };
};
