import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, RADIUS, SIZES, SPACING, SPRING_CONFIG } from '../theme';
import { AppText } from './AppText';
import { BottomBar } from './BottomBar';
import { useBottomInset } from './insets';
import { Overlay } from './Overlay';
import { RenderBoundary } from './RenderBoundary';

const EXIT_DURATION_MS = 180;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;

export interface SheetProps {
    isOpen: boolean;
    title: string;
    /** Requests closing: called on a drag, a press on the scrim, or the Android back button. */
    onClose: () => void;
    /** Called when the exit animation has ended. */
    onClosed?: () => void;
    /** Keeps the content as it is during the exit animation, for a choice that is slow to render. */
    freezesOnClose?: boolean;
    /**
     * Rendered through a portal, and only while the sheet is visible. Keep the state of text
     * inputs inside the children: props that cross the portal arrive one render late.
     */
    children: ReactNode;
}

const SheetPanel = ({
    isOpen,
    title,
    onClose,
    onClosed,
    freezesOnClose,
    children,
}: Required<SheetProps>): ReactElement => {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    const paddingBottom = useBottomInset();
    const progress = useSharedValue(0);
    const panelHeight = useSharedValue(useWindowDimensions().height);

    const handleExitEnd = useEffectEvent(onClosed);
    useEffect(() => {
        if (isOpen) {
            progress.set(withSpring(1, SPRING_CONFIG));
            return undefined;
        }
        progress.set(withTiming(0, { duration: EXIT_DURATION_MS }));
        const timer = setTimeout(() => handleExitEnd(), EXIT_DURATION_MS);
        return () => clearTimeout(timer);
    }, [isOpen, progress]);

    const panGesture = usePanGesture({
        onUpdate: ({ translationY }) => {
            progress.set(1 - Math.max(translationY, 0) / panelHeight.get());
        },
        onDeactivate: ({ translationY, velocityY }) => {
            // If `onClose` clears `isOpen`, the exit animation replaces this spring.
            progress.set(withSpring(1, SPRING_CONFIG));
            if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
                scheduleOnRN(onClose);
            }
        },
    });
    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: (1 - progress.get()) * panelHeight.get() }],
    }));

    return (
        <Overlay
            role="dialog"
            label={title}
            isActive={isOpen}
            progress={progress}
            onDismiss={onClose}
        >
            <KeyboardAvoidingView
                behavior="padding"
                pointerEvents="box-none"
                style={[styles.container, { paddingTop: top + SPACING.xl }]}
            >
                <Animated.View
                    onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
                    style={[styles.slider, slideStyle]}
                >
                    <RenderBoundary isFrozen={freezesOnClose && !isOpen}>
                        <BottomBar style={styles.panel}>
                            <GestureDetector gesture={panGesture}>
                                <View style={styles.header}>
                                    <View style={styles.handle} />
                                    <AppText
                                        role="heading"
                                        variant="heading"
                                        numberOfLines={2}
                                        maxFontSizeMultiplier={1.4}
                                    >
                                        {title}
                                    </AppText>
                                </View>
                            </GestureDetector>
                            <ScrollView
                                scrollsToTop={false}
                                alwaysBounceVertical={false}
                                keyboardShouldPersistTaps="handled"
                                contentContainerStyle={[styles.content, { paddingBottom }]}
                            >
                                {children}
                            </ScrollView>
                        </BottomBar>
                    </RenderBoundary>
                </Animated.View>
            </KeyboardAvoidingView>
        </Overlay>
    );
};

export const Sheet = ({
    onClosed,
    freezesOnClose = false,
    ...panelProps
}: SheetProps): ReactElement | null => {
    const [isMounted, setIsMounted] = useState(panelProps.isOpen);
    if (panelProps.isOpen && !isMounted) {
        setIsMounted(true);
    }
    const handleClosed = (): void => {
        setIsMounted(false);
        onClosed?.();
    };
    return isMounted ? (
        <SheetPanel {...panelProps} onClosed={handleClosed} freezesOnClose={freezesOnClose} />
    ) : null;
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
        slider: { flexShrink: 1, width: '100%', maxWidth: SIZES.maxContentWidth },
        panel: { flexShrink: 1, gap: 0, paddingTop: 0, paddingBottom: 0, paddingHorizontal: 0 },
        header: { gap: SPACING.lg, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md },
        handle: {
            alignSelf: 'center',
            width: 40,
            height: 5,
            borderRadius: RADIUS.pill,
            backgroundColor: colors.inactive,
        },
        content: { gap: SPACING.md, paddingHorizontal: SPACING.screen },
    }),
);
