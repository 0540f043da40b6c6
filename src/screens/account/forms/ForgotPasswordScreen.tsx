import type { ReactElement } from 'react';

import { useAccountActions } from '../../../hooks/account/useAccountActions';
import { useAccountForm } from '../../../hooks/account/useAccountForm';
import type { RootScreenProps } from '../../../types/navigation';
import { FORGOT_PASSWORD_SCHEMA } from '../../../utils/accountForms';
import { EmailField } from './CredentialFields';
import { FormScreen } from './FormScreen';

export const ForgotPasswordScreen = ({
    navigation,
    route,
}: RootScreenProps<'ForgotPassword'>): ReactElement => {
    const { requestResetCode } = useAccountActions();
    const form = useAccountForm(FORGOT_PASSWORD_SCHEMA, route.params, async ({ email }) => {
        await requestResetCode(email);
        navigation.navigate('ResetPassword', { email });
    });
    return (
        <FormScreen
            title="Reset Password"
            icon="mail-outline"
            message="We'll email you a 6-digit code to set a new password."
            form={form}
            submitLabel="Send Code"
        >
            <EmailField
                autoFocus
                control={form.control}
                name="email"
                returnKeyType="go"
                onSubmitEditing={form.submitForm}
            />
        </FormScreen>
    );
};
