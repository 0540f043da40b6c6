import { Chat, defaultTheme, type MessageType, type Theme } from '@flyerhq/react-native-chat-ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createThemedStyles, TYPOGRAPHY } from '../../theme';
import type { SupportMessage } from '../../types/support';
import { formatMessageTime } from '../../utils/supportText';
import { ReplyBubble, UserBubble } from './MessageBubble';
import { MessageComposer } from './MessageComposer';

const USER = { id: 'user' };
const SUPPORT = { id: 'support', firstName: 'Support' };

/** Always shown, because the chat's own empty state is mirrored on Android. */
const GREETING: MessageType.Text = {
    id: 'greeting',
    type: 'text',
    author: SUPPORT,
    text: 'Hi! Ask a question, send feedback or report a problem. Our reply will appear right here.',
};

const buildChatMessage = (message: SupportMessage): MessageType.Text => ({
    id: message.id,
    type: 'text',
    author: message.fromSupport ? SUPPORT : USER,
    createdAt: Date.parse(message.sentAt),
    text: message.body,
});

interface SupportChatProps {
    /** Oldest first. */
    messages: SupportMessage[];
    onRefusedMessagePress: (messageId: string) => void;
}

export const SupportChat = ({
    messages,
    onRefusedMessagePress,
}: SupportChatProps): ReactElement => {
    const theme = useChatTheme();
    const messagesById = new Map(messages.map((message) => [message.id, message]));
    const chatMessages = messages.map(buildChatMessage);
    // The chat draws the first date divider only if its oldest message has a time.
    const greeting = { ...GREETING, createdAt: chatMessages[0]?.createdAt };
    return (
        <Chat
            user={USER}
            messages={[greeting, ...chatMessages].reverse()}
            theme={theme}
            showUserNames
            usePreviewData={false}
            customDateHeaderText={formatMessageTime}
            flatListProps={{ contentContainerStyle: styles.list, scrollsToTop: false }}
            renderBubble={({ child }) => child}
            renderTextMessage={({ id, text }, _width, isNameVisible) => {
                const message = messagesById.get(id);
                return message && !message.fromSupport ? (
                    <UserBubble message={message} />
                ) : (
                    <ReplyBubble text={text} isNameVisible={isNameVisible} />
                );
            }}
            onMessagePress={({ id }) => {
                if (messagesById.get(id)?.state === 'refused') {
                    onRefusedMessagePress(id);
                }
            }}
            // The chat's own input, which calls `onSendPress`, ignores the Android keyboard.
            customBottomComponent={() => <MessageComposer />}
            onSendPress={() => undefined}
        />
    );
};

const useChatTheme = createThemedStyles((colors): Theme => ({
    ...defaultTheme,
    colors: { ...defaultTheme.colors, background: colors.backgroundTransparent },
    fonts: {
        ...defaultTheme.fonts,
        dateDividerTextStyle: {
            ...TYPOGRAPHY.caption,
            color: colors.textMuted,
            // The chat's margins around a divider, 16 and 32, are not configurable.
            marginTop: -12,
            marginBottom: -20,
        },
    },
}));

const styles = StyleSheet.create({
    list: { flexGrow: 1 },
});
