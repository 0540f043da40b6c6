import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
    AppText,
    Banner,
    Button,
    IconTile,
    Screen,
    ScreenBody,
    ScreenHeader,
    type IconName,
} from '../../../components';
import type { FormSubmission } from '../../../hooks/account/useAccountForm';
import { SPACING } from '../../../theme';

interface FormScreenProps {
    title: string;
    icon: IconName;
    message: string;
    form: FormSubmission;
    submitLabel: string;
    isDestructive?: boolean;
    /** The fields. */
    children: ReactNode;
    /** Content below the submit button. */
    footer?: ReactNode;
}

/** The layout of the account forms. It is short enough to show the button above the keyboard. */
export const FormScreen = ({
    title,
    icon,
    message,
    form,
    submitLabel,
    isDestructive = false,
    children,
    footer,
}: FormScreenProps): ReactElement => (
    <Screen>
        <ScreenHeader title={title} />
        <ScreenBody>
            <View style={styles.introduction}>
                <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={56} />
                <AppText style={styles.message}>{message}</AppText>
            </View>
            {children}
            {!!form.errorMessage && <Banner tone="danger" title={form.errorMessage} />}
            <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={submitLabel}
                isLoading={form.isSubmitting}
                onPress={form.submitForm}
                style={styles.submitButton}
            />
            {footer}
        </ScreenBody>
    </Screen>
);

const styles = StyleSheet.create({
    introduction: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.lg,
        paddingVertical: SPACING.sm,
    },
    message: { flex: 1 },
    submitButton: { marginTop: SPACING.xs },
});
