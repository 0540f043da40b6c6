import type { ReactElement } from 'react';

import { useAccountActions } from '../../../hooks/account/useAccountActions';
import { useAccountForm } from '../../../hooks/account/useAccountForm';
import { useFeedback } from '../../../hooks/useFeedback';
import type { RootScreenProps } from '../../../types/navigation';
import { CHANGE_PASSWORD_SCHEMA } from '../../../utils/accountForms';
import { PasswordField } from './CredentialFields';
import { FormScreen } from './FormScreen';

export const ChangePasswordScreen = ({
    navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement => {
    const { changePassword } = useAccountActions();
    const { showToast } = useFeedback();
    const form = useAccountForm(
        CHANGE_PASSWORD_SCHEMA,
        { currentPassword: '', newPassword: '' },
        async (change) => {
            await changePassword(change);
            showToast({ message: 'Password changed' });
            navigation.popTo('Account');
        },
    );
    return (
        <FormScreen
            title="Change Password"
            icon="key-outline"
            message="Your other devices will ask you to sign in with the new password."
            form={form}
            submitLabel="Change Password"
        >
            <PasswordField
                autoFocus
                control={form.control}
                name="currentPassword"
                label="Current password"
                returnKeyType="next"
                onSubmitEditing={() => form.focusField('newPassword')}
            />
            <PasswordField
                isNew
                control={form.control}
                name="newPassword"
                label="New password"
                returnKeyType="go"
                onSubmitEditing={form.submitForm}
            />
        </FormScreen>
    );
};
