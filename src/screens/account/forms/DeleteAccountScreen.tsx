import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ListRow, RowGroup } from '../../../components';
import { useAccountActions } from '../../../hooks/account/useAccountActions';
import { useAccountForm } from '../../../hooks/account/useAccountForm';
import { useFeedback } from '../../../hooks/useFeedback';
import type { RootScreenProps } from '../../../types/navigation';
import { DELETE_ACCOUNT_SCHEMA } from '../../../utils/accountForms';
import { PasswordField } from './CredentialFields';
import { FormScreen } from './FormScreen';

export const DeleteAccountScreen = ({
    navigation,
}: RootScreenProps<'DeleteAccount'>): ReactElement => {
    const { deleteAccount, syncNow } = useAccountActions();
    const { requestConfirmation, showToast } = useFeedback();
    const form = useAccountForm(DELETE_ACCOUNT_SCHEMA, { password: '' }, async ({ password }) => {
        Keyboard.dismiss();
        const isUpToDate = await syncNow();
        const isConfirmed = await requestConfirmation({
            title: 'Delete your account?',
            message: isUpToDate
                ? "This can't be undone. Your albums stay on this phone."
                : "This phone couldn't sync just now, so it may not have all of your account's albums and photos. Those would be lost for good.",
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) {
            await deleteAccount(password);
            showToast({ message: 'Account deleted' });
            navigation.popTo('Account');
        }
    });
    return (
        <FormScreen
            isDestructive
            title="Delete Account"
            icon="trash-outline"
            message="This erases your account for good. Enter your password to continue."
            form={form}
            submitLabel="Delete Account"
        >
            <RowGroup>
                <ListRow
                    icon="cloud-offline-outline"
                    tone="danger"
                    title="Erased"
                    subtitle="Your online backup, share link and support messages"
                />
                <ListRow
                    icon="phone-portrait-outline"
                    tone="success"
                    title="Kept"
                    subtitle="The albums and cover photos on this phone"
                />
            </RowGroup>
            <PasswordField
                control={form.control}
                name="password"
                label="Password"
                returnKeyType="go"
                onSubmitEditing={form.submitForm}
            />
        </FormScreen>
    );
};
