import { type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles, RADIUS, SPACING } from '../theme';
import type { ConfirmationRequest } from '../types/feedback';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { useEnterProgress } from './useEnterProgress';

interface DialogProps {
    request: ConfirmationRequest | null;
    /** Receives null when the dialog is dismissed without a press on either button. */
    onAnswer: (isConfirmed: boolean | null) => void;
}

const DialogPanel = ({
    request,
    onAnswer,
}: DialogProps & { request: ConfirmationRequest }): ReactElement => {
    const styles = useStyles();
    const progress = useEnterProgress();
    const scaleStyle = useAnimatedStyle(() => ({
        transform: [{ scale: 0.92 + 0.08 * progress.get() }],
    }));
    return (
        <Overlay
            role="alertdialog"
            label={request.title}
            isActive
            progress={progress}
            onDismiss={() => onAnswer(null)}
        >
            <View style={styles.container}>
                <Animated.View style={[styles.panel, scaleStyle]}>
                    <ScrollView
                        scrollsToTop={false}
                        alwaysBounceVertical={false}
                        contentContainerStyle={styles.content}
                    >
                        <AppText role="heading" variant="heading" isCentered>
                            {request.title}
                        </AppText>
                        <AppText color="textMuted" isCentered style={styles.message}>
                            {request.message}
                        </AppText>
                        <Button
                            variant={request.isDestructive ? 'danger' : 'primary'}
                            label={request.confirmLabel}
                            onPress={() => onAnswer(true)}
                        />
                        <Button
                            variant="secondary"
                            label={request.cancelLabel ?? 'Cancel'}
                            onPress={() => onAnswer(false)}
                        />
                    </ScrollView>
                </Animated.View>
            </View>
        </Overlay>
    );
};

export const Dialog = ({ request, onAnswer }: DialogProps): ReactElement | null =>
    request && <DialogPanel request={request} onAnswer={onAnswer} />;

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        container: {
            flex: 1,
            alignItems: 'center',
            justifyContent: 'center',
            padding: SPACING.xl,
            pointerEvents: 'box-none',
        },
        panel: {
            width: '100%',
            maxWidth: 360,
            maxHeight: '85%',
            borderRadius: RADIUS.sheet,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.panel,
        },
        content: { gap: SPACING.sm, padding: SPACING.xl },
        message: { marginBottom: SPACING.md },
    }),
);
