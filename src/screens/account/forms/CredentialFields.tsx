import { useState, type ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { FormTextField, IconButton } from '../../../components';
import { MIN_PASSWORD_LENGTH } from '../../../utils/accountForms';

interface CredentialFieldProps<Values extends FieldValues> {
    control: Control<Values>;
    name: FieldPathByValue<Values, string>;
    /** `next` moves to another field; `go` submits the form. */
    returnKeyType: 'next' | 'go';
    onSubmitEditing: () => void;
    autoFocus?: boolean;
}

interface PasswordFieldProps<Values extends FieldValues> extends CredentialFieldProps<Values> {
    label: string;
    /** Lets a password manager suggest a password, and shows the minimum length. */
    isNew?: boolean;
}

const VERBATIM_INPUT_PROPS = {
    autoCapitalize: 'none',
    autoCorrect: false,
    submitBehavior: 'submit',
} satisfies TextInputProps;

export const EmailField = <Values extends FieldValues>(
    fieldProps: CredentialFieldProps<Values>,
): ReactElement => (
    <FormTextField
        {...VERBATIM_INPUT_PROPS}
        {...fieldProps}
        label="Email"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
    />
);

export const PasswordField = <Values extends FieldValues>({
    isNew = false,
    ...fieldProps
}: PasswordFieldProps<Values>): ReactElement => {
    const [isVisible, setIsVisible] = useState(false);
    return (
        <FormTextField
            {...VERBATIM_INPUT_PROPS}
            {...fieldProps}
            secureTextEntry={!isVisible}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
            trailing={
                <IconButton
                    variant="plain"
                    color="textMuted"
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    label={`${isVisible ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
        />
    );
};
