import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, FormTextField } from '../../../components';
import { useAccountActions } from '../../../hooks/account/useAccountActions';
import { useAccountForm } from '../../../hooks/account/useAccountForm';
import { useSignInFlow } from '../../../hooks/account/useSignInFlow';
import { useFeedback } from '../../../hooks/useFeedback';
import type { RootScreenProps } from '../../../types/navigation';
import { RESET_PASSWORD_SCHEMA } from '../../../utils/accountForms';
import { AccountSwitchSheet } from './AccountSwitchSheet';
import { PasswordField } from './CredentialFields';
import { FormScreen } from './FormScreen';

export const ResetPasswordScreen = ({ route }: RootScreenProps<'ResetPassword'>): ReactElement => {
    const { email } = route.params;
    const { resetPassword, requestResetCode } = useAccountActions();
    const { showToast, showError } = useFeedback();
    const { completeSignIn, switchRequest } = useSignInFlow(resetPassword);
    const form = useAccountForm(RESET_PASSWORD_SCHEMA, { code: '', password: '' }, (values) =>
        completeSignIn({ ...values, email }),
    );
    const codeRequest = useMutation({
        mutationFn: () => requestResetCode(email),
        onSuccess: () => showToast({ message: 'New code sent' }),
        onError: showError,
    });

    return (
        <FormScreen
            title="Enter Code"
            icon="mail-open-outline"
            message={`If ${email} has an account, its code is on the way. It works for 10 minutes.`}
            form={form}
            submitLabel="Set Password"
            footer={
                <Button
                    variant="text"
                    label="Send a New Code"
                    isLoading={codeRequest.isPending}
                    onPress={codeRequest.mutate}
                />
            }
        >
            <FormTextField
                autoFocus
                control={form.control}
                name="code"
                label="6-digit code"
                inputMode="numeric"
                autoComplete="one-time-code"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.focusField('password')}
            />
            <PasswordField
                isNew
                control={form.control}
                name="password"
                label="New password"
                returnKeyType="go"
                onSubmitEditing={form.submitForm}
            />
            <AccountSwitchSheet request={switchRequest} />
        </FormScreen>
    );
};
