import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { SignInAction } from '../../store/runtime/accountActions';
import type { AccountSwitch, AccountSwitchChoice, AccountSwitchPrompt } from '../../types/session';
import { useHaptics } from '../useFeedback';

export interface AccountSwitchRequest extends AccountSwitch {
    isOpen: boolean;
    answerPrompt(choice: AccountSwitchChoice): void;
}

interface SignInFlow<Input> {
    switchRequest: AccountSwitchRequest | null;
    completeSignIn(input: Input): Promise<void>;
}

/** Runs `signIn`, asks about the albums of a different account, and returns to Account. */
export const useSignInFlow = <Input>(signIn: SignInAction<Input>): SignInFlow<Input> => {
    const navigation = useNavigation();
    const haptics = useHaptics();
    const [switchRequest, setSwitchRequest] = useState<AccountSwitchRequest | null>(null);

    const promptSwitch: AccountSwitchPrompt = (accountSwitch) =>
        new Promise((resolve) => {
            Keyboard.dismiss();
            setSwitchRequest({
                ...accountSwitch,
                isOpen: true,
                answerPrompt(choice) {
                    setSwitchRequest((request) => request && { ...request, isOpen: false });
                    resolve(choice);
                },
            });
        });

    return {
        switchRequest,
        async completeSignIn(input) {
            if ((await signIn(input, promptSwitch)) && navigation.isFocused()) {
                haptics.play('success');
                navigation.dispatch(StackActions.popTo('Account'));
            }
        },
    };
};
