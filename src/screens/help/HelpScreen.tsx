import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionSheet, Screen, ScreenHeader, StateView, useBottomInset } from '../../components';
import { useDeliveryProblem, useSupportThread } from '../../hooks/useSupport';
import { SIZES, SPACING } from '../../theme';
import { DeliveryBanner } from './DeliveryBanner';
import { SupportChat } from './SupportChat';

export const HelpScreen = (): ReactElement => {
    const { messages, syncThread, retryMessage, discardMessage } = useSupportThread();
    const problem = useDeliveryProblem();
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
    const [options, setOptions] = useState({ isOpen: false, messageId: '' });
    // The view's position is relative to the top safe area. The keyboard covers the bottom one.
    const keyboardOffset = useSafeAreaInsets().top - useBottomInset() + SPACING.sm;
    return (
        <Screen>
            <ScreenHeader title="Help" actions={null} />
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={keyboardOffset}
                style={styles.content}
            >
                {problem && (
                    <View style={styles.banner}>
                        <DeliveryBanner problem={problem} onRetry={syncThread} />
                    </View>
                )}
                {messages.length === 0 && !isKeyboardVisible && (
                    <View style={styles.welcome}>
                        <StateView
                            icon="chatbubbles-outline"
                            title="How can we help?"
                            bottomInset={0}
                        />
                    </View>
                )}
                <SupportChat
                    messages={messages}
                    onRefusedMessagePress={(messageId) => setOptions({ isOpen: true, messageId })}
                />
            </KeyboardAvoidingView>
            <ActionSheet
                isOpen={options.isOpen}
                title="Message not sent"
                onClose={() => setOptions({ ...options, isOpen: false })}
                actions={[
                    {
                        label: 'Retry',
                        icon: 'refresh',
                        onPress: () => retryMessage(options.messageId),
                    },
                    {
                        label: 'Delete Message',
                        icon: 'trash-outline',
                        isDestructive: true,
                        onPress: () => discardMessage(options.messageId),
                    },
                ]}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.maxContentWidth },
    welcome: { flex: 0.8 },
    banner: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
});
