import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CoverUriContext, OverlayProvider, UnreadReplyCountContext } from './src/components';
import { useCollectionPreload } from './src/hooks/useCollectionPreload';
import { useCoverUriResolver } from './src/hooks/useCoverUriResolver';
import { RuntimeContext } from './src/hooks/useRuntime';
import { useStartup } from './src/hooks/useStartup';
import { useUnreadReplyCount } from './src/hooks/useSupport';
import { FeedbackOverlay } from './src/navigation/FeedbackOverlay';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartupErrorScreen } from './src/screens/StartupErrorScreen';
import type { Runtime } from './src/store/runtime/runtime';
import { createNavigationTheme, FONT_ASSETS, ThemeProvider, useTheme } from './src/theme';
import type { Services } from './src/types/services';
import { logError } from './src/utils/errors';

SplashScreen.preventAutoHideAsync().catch(logError);

const ThemedNavigation = (): ReactElement | null => {
    const theme = useTheme();
    const getCoverUri = useCoverUriResolver();
    const unreadReplyCount = useUnreadReplyCount();
    const preload = useCollectionPreload();
    if (!preload.isSettled) {
        return null;
    }
    return (
        <CoverUriContext value={getCoverUri}>
            <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
            <NavigationContainer theme={createNavigationTheme(theme)} onReady={SplashScreen.hide}>
                <UnreadReplyCountContext value={unreadReplyCount}>
                    <OverlayProvider>
                        <RootNavigator />
                        <FeedbackOverlay />
                    </OverlayProvider>
                </UnreadReplyCountContext>
            </NavigationContainer>
        </CoverUriContext>
    );
};

const RunningApp = ({ runtime }: { runtime: Runtime }): ReactElement => {
    const appearance = useStore(runtime.settingsStore, (state) => state.appearance);
    useEffect(() => runtime.services.setNativeAppearance(appearance), [runtime, appearance]);
    return (
        <RuntimeContext value={runtime}>
            <QueryClientProvider client={runtime.queryClient}>
                <ThemeProvider appearance={appearance}>
                    <ThemedNavigation />
                </ThemeProvider>
            </QueryClientProvider>
        </RuntimeContext>
    );
};

export const App = ({ services }: { services: Services }): ReactElement | null => {
    const startup = useStartup(services);
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

    useEffect(() => {
        if (!isLoading && startup.status === 'failed') {
            SplashScreen.hide();
        }
    }, [isLoading, startup.status]);

    if (isLoading) {
        return null;
    }
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    {startup.status === 'ready' ? (
                        <RunningApp runtime={startup.runtime} />
                    ) : (
                        <ThemeProvider appearance="system">
                            <StartupErrorScreen error={startup.error} onRetry={startup.retry} />
                        </ThemeProvider>
                    )}
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};
