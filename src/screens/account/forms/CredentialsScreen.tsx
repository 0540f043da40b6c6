import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '../../../components';
import { useAccountActions } from '../../../hooks/account/useAccountActions';
import { useAccountForm } from '../../../hooks/account/useAccountForm';
import { useSignInFlow } from '../../../hooks/account/useSignInFlow';
import { SPACING } from '../../../theme';
import type { RootScreenProps } from '../../../types/navigation';
import { SIGN_IN_SCHEMA, SIGN_UP_SCHEMA } from '../../../utils/accountForms';
import { AccountSwitchSheet } from './AccountSwitchSheet';
import { EmailField, PasswordField } from './CredentialFields';
import { FormScreen } from './FormScreen';

const MODES = {
    SignIn: {
        title: 'Sign In',
        icon: 'person-outline',
        message: 'Welcome back. Sign in to back up and sync your albums.',
        invitation: 'Already have an account?',
        schema: SIGN_IN_SCHEMA,
        action: 'signIn',
        otherMode: 'SignUp',
    },
    SignUp: {
        title: 'Create Account',
        icon: 'person-add-outline',
        message: "It's free. The albums on this phone are backed up right away.",
        invitation: 'New to Gatefold?',
        schema: SIGN_UP_SCHEMA,
        action: 'signUp',
        otherMode: 'SignIn',
    },
} as const;

export const CredentialsScreen = ({
    navigation,
    route,
}: RootScreenProps<keyof typeof MODES>): ReactElement => {
    const { title, icon, message, schema, action, otherMode } = MODES[route.name];
    const email = route.params?.email ?? '';
    const { completeSignIn, switchRequest } = useSignInFlow(useAccountActions()[action]);
    const form = useAccountForm(schema, { email, password: '' }, completeSignIn);
    const getEmailParams = (): { email: string } => ({ email: form.getValues().email });

    const footer = (
        <>
            {route.name === 'SignIn' && (
                <Button
                    variant="text"
                    label="Forgot Password?"
                    onPress={() => navigation.navigate('ForgotPassword', getEmailParams())}
                />
            )}
            <View style={styles.otherMode}>
                <AppText variant="secondary" color="textMuted" isCentered>
                    {MODES[otherMode].invitation}
                </AppText>
                <Button
                    variant="secondary"
                    label={MODES[otherMode].title}
                    onPress={() => navigation.replace(otherMode, getEmailParams())}
                />
            </View>
        </>
    );

    return (
        <FormScreen
            title={title}
            icon={icon}
            message={message}
            form={form}
            submitLabel={title}
            footer={footer}
        >
            <EmailField
                control={form.control}
                name="email"
                autoFocus={!email}
                returnKeyType="next"
                onSubmitEditing={() => form.focusField('password')}
            />
            <PasswordField
                control={form.control}
                name="password"
                label="Password"
                isNew={route.name === 'SignUp'}
                autoFocus={!!email}
                returnKeyType="go"
                onSubmitEditing={form.submitForm}
            />
            <AccountSwitchSheet request={switchRequest} />
        </FormScreen>
    );
};

const styles = StyleSheet.create({
    otherMode: { gap: SPACING.md, marginTop: 'auto', paddingTop: SPACING.lg },
});
