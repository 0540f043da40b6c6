import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../components';
import { useDeliveryProblem } from '../../hooks/useSupport';
import { SPACING } from '../../theme';
import type { SupportMessage } from '../../types/support';

/** Explains why `message` has not been sent. */
export const MessageStatus = ({ message }: { message: SupportMessage }): ReactElement => {
    const isDelayed = useDeliveryProblem() !== null;
    if (message.state === 'refused') {
        return (
            <AppText role="alert" variant="caption" color="danger" style={styles.refusal}>
                Not sent. {message.refusalReason} Tap for options.
            </AppText>
        );
    }
    return (
        <View style={styles.row}>
            <Icon name="time-outline" size={13} color="textMuted" />
            <AppText variant="caption" color="textMuted">
                {isDelayed ? 'Queued' : 'Sending…'}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    refusal: { textAlign: 'right' },
});
