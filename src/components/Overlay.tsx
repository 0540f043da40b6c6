import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { ThemeProvider, useTheme } from '../theme';
import { OverlayPortal } from './OverlayPortal';
import { useIsTopOverlay } from './OverlayProvider';
import { useAnnouncement } from './useAnnouncement';

interface OverlayProps {
    role: 'dialog' | 'alertdialog';
    label: string;
    /** False during the exit animation, when the overlay ignores input. */
    isActive: boolean;
    /** The opacity of the scrim, from 0 to 1. */
    progress: SharedValue<number>;
    onDismiss: () => void;
    children: ReactNode;
}

/**
 * The modal layer of Sheet and Dialog. It uses a portal because iOS cannot present one React
 * Native Modal while another one closes.
 */
export const Overlay = ({
    role,
    label,
    isActive,
    progress,
    onDismiss,
    children,
}: OverlayProps): ReactElement => {
    const { scheme, colors } = useTheme();
    const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

    const isTop = useIsTopOverlay(isActive);
    useAnnouncement(label);

    const handleBackPress = useEffectEvent(() => {
        onDismiss();
        return true;
    });
    useEffect(() => {
        if (!isActive) {
            return undefined;
        }
        Keyboard.dismiss();
        // The latest subscription is called first, so the back button closes the top overlay.
        const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
            handleBackPress(),
        );
        return () => subscription.remove();
    }, [isActive]);

    return (
        <OverlayPortal>
            <ThemeProvider appearance={scheme}>
                <View
                    role={role}
                    aria-label={label}
                    aria-modal={isTop}
                    // View, unlike Pressable, does not derive this prop from `aria-modal`.
                    accessibilityViewIsModal={isTop}
                    importantForAccessibility={isTop ? 'auto' : 'no-hide-descendants'}
                    aria-hidden={!isActive}
                    onAccessibilityEscape={onDismiss}
                    style={[StyleSheet.absoluteFill, styles.layer, !isActive && styles.inactive]}
                >
                    <Animated.View
                        style={[
                            StyleSheet.absoluteFill,
                            { backgroundColor: colors.scrim },
                            scrimStyle,
                        ]}
                    >
                        <Pressable
                            role="button"
                            aria-label="Dismiss"
                            onPress={() => onDismiss()}
                            style={StyleSheet.absoluteFill}
                        />
                    </Animated.View>
                    {children}
                </View>
            </ThemeProvider>
        </OverlayPortal>
    );
};

const styles = StyleSheet.create({
    layer: { overflow: 'hidden' },
    inactive: { pointerEvents: 'none' },
});
