import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../components';
import { createThemedStyles, SPACING } from '../../theme';
import type { SupportMessage } from '../../types/support';
import { MessageStatus } from './MessageStatus';

const BUBBLE_RADIUS = 20;
const TAIL_RADIUS = 6;

interface ReplyBubbleProps {
    text: string;
    isNameVisible: boolean;
}

export const ReplyBubble = ({ text, isNameVisible }: ReplyBubbleProps): ReactElement => {
    const styles = useStyles();
    return (
        <View style={styles.reply}>
            {isNameVisible && (
                <AppText variant="caption" color="textMuted">
                    Gatefold Support
                </AppText>
            )}
            <View style={[styles.bubble, styles.replyBubble]}>
                <AppText selectable>{text}</AppText>
            </View>
        </View>
    );
};

export const UserBubble = ({ message }: { message: SupportMessage }): ReactElement => {
    const styles = useStyles();
    const isRefused = message.state === 'refused';
    const color = isRefused ? 'text' : 'onAccent';
    return (
        <View style={styles.user}>
            <View style={[styles.bubble, styles.userBubble, isRefused && styles.refusedBubble]}>
                <AppText color={color} selectable>
                    {message.body}
                </AppText>
                {message.diagnostics && (
                    <View style={styles.attachment}>
                        <Icon name="attach" size={14} color={color} />
                        <AppText variant="caption" color={color}>
                            Diagnostic info
                        </AppText>
                    </View>
                )}
            </View>
            {message.state !== 'sent' && <MessageStatus message={message} />}
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        bubble: {
            gap: SPACING.xs,
            maxWidth: '100%',
            paddingHorizontal: SPACING.lg,
            paddingVertical: 10,
            borderRadius: BUBBLE_RADIUS,
            borderWidth: 1,
        },
        reply: { alignItems: 'flex-start', gap: SPACING.xs },
        replyBubble: {
            borderBottomLeftRadius: TAIL_RADIUS,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        // The chat reserves 16 for a status icon, and the screen margin is 20.
        user: { alignItems: 'flex-end', gap: SPACING.xs, marginRight: SPACING.xs },
        userBubble: {
            borderBottomRightRadius: TAIL_RADIUS,
            borderColor: colors.accent,
            backgroundColor: colors.accent,
        },
        refusedBubble: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
        attachment: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    }),
);
