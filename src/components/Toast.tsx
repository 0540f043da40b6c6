import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles, RADIUS, SPACING } from '../theme';
import type { ToastRequest } from '../types/feedback';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useKeyboardHeight, useTabBarInset } from './insets';
import { OverlayPortal } from './OverlayPortal';
import { useAnnouncement } from './useAnnouncement';
import { useEnterProgress } from './useEnterProgress';

const SHORT_TIMEOUT_MS = 3_000;
const LONG_TIMEOUT_MS = 7_000;

const TONE_ICONS = {
    success: { name: 'checkmark-circle', color: 'success' },
    info: { name: 'information-circle', color: 'accent' },
    error: { name: 'alert-circle', color: 'danger' },
} as const;

interface ToastProps {
    toast: (ToastRequest & { id: number }) | null;
    onDismiss: () => void;
}

const ToastPanel = ({ toast, onDismiss }: ToastProps & { toast: ToastRequest }): ReactElement => {
    const { message, tone = 'success', action } = toast;
    const isError = tone === 'error';
    const timeoutMs = action || isError ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const styles = useStyles();
    const keyboardHeight = useKeyboardHeight();
    const bottom = Math.max(useTabBarInset(), keyboardHeight + SPACING.md);
    const progress = useEnterProgress();
    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: (1 - progress.get()) * SPACING.xl }],
    }));

    const handleTimeout = useEffectEvent(onDismiss);
    useAnnouncement(message);
    useEffect(() => {
        const timer = setTimeout(() => handleTimeout(), timeoutMs);
        return () => clearTimeout(timer);
    }, [timeoutMs]);

    // Only the action takes touches, so the toast never blocks a control behind it.
    return (
        <OverlayPortal>
            <Animated.View
                pointerEvents="box-none"
                style={[styles.container, { bottom }, slideStyle]}
            >
                <View role={isError ? 'alert' : 'status'} style={styles.panel}>
                    <View style={styles.content}>
                        <Icon {...TONE_ICONS[tone]} />
                        <AppText variant="bodyStrong" style={styles.message}>
                            {message}
                        </AppText>
                    </View>
                    {action && (
                        <Button
                            variant="text"
                            label={action.label}
                            onPress={() => {
                                onDismiss();
                                action.onPress();
                            }}
                        />
                    )}
                </View>
            </Animated.View>
        </OverlayPortal>
    );
};

/** Calls `onDismiss` after a timeout, which restarts when `toast.id` changes. */
export const Toast = ({ toast, onDismiss }: ToastProps): ReactElement | null =>
    toast && <ToastPanel key={toast.id} toast={toast} onDismiss={onDismiss} />;

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        container: {
            position: 'absolute',
            zIndex: 1,
            left: SPACING.screen,
            right: SPACING.screen,
            alignItems: 'center',
        },
        panel: {
            flexDirection: 'row',
            gap: SPACING.sm,
            maxWidth: '100%',
            paddingHorizontal: SPACING.lg,
            borderRadius: RADIUS.card,
            backgroundColor: colors.surface,
            boxShadow: `0 0 0 1px ${colors.inactive}, 0 8px 24px ${colors.shadow}`,
            pointerEvents: 'box-none',
        },
        content: {
            flexShrink: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 10,
            pointerEvents: 'none',
        },
        message: { flexShrink: 1, paddingVertical: 14 },
    }),
);
