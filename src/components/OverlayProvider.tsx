import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open overlay, and returns the function that unregisters it. */
export const RegisterOverlayContext = createContext<(() => () => void) | null>(null);

interface OverlayProviderProps {
    children: ReactNode;
}

/**
 * Hosts sheets, dialogs and toasts. Android ignores `aria-modal`, so this also hides `children`
 * from TalkBack while an overlay is open.
 */
export const OverlayProvider = ({ children }: OverlayProviderProps): ReactElement => {
    const [overlayCount, setOverlayCount] = useState(0);
    const registerOverlay = useCallback(() => {
        setOverlayCount((count) => count + 1);
        return () => setOverlayCount((count) => count - 1);
    }, []);
    return (
        <RegisterOverlayContext value={registerOverlay}>
            <PortalProvider>
                <View
                    collapsable={false}
                    importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
                    style={styles.content}
                >
                    {children}
                </View>
            </PortalProvider>
        </RegisterOverlayContext>
    );
};

const styles = StyleSheet.create({
    content: { flex: 1 },
});
