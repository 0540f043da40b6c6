import { PortalProvider } from '@gorhom/portal';
import {
    createContext,
    type Dispatch,
    type ReactElement,
    type ReactNode,
    type SetStateAction,
    useContext,
    useEffect,
    useId,
    useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** The ids of the open overlays, bottom first, and their setter. */
type OverlayStackState = [string[], Dispatch<SetStateAction<string[]>>];

const OverlayStackContext = createContext<OverlayStackState>([[], () => undefined]);

/** Keeps the caller on the overlay stack while `isActive`, and returns whether it is on top. */
export const useIsTopOverlay = (isActive: boolean): boolean => {
    const overlayId = useId();
    const [overlayIds, setOverlayIds] = useContext(OverlayStackContext);
    useEffect(() => {
        if (!isActive) {
            return undefined;
        }
        setOverlayIds((ids) => [...ids, overlayId]);
        return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
    }, [isActive, overlayId, setOverlayIds]);
    return isActive && overlayIds.at(-1) === overlayId;
};

interface OverlayProviderProps {
    children: ReactNode;
}

/**
 * Hosts sheets, dialogs and toasts. Android has no modal views, so this also hides `children`
 * from TalkBack while an overlay is open.
 */
export const OverlayProvider = ({ children }: OverlayProviderProps): ReactElement => {
    const stackState = useState<string[]>([]);
    const [overlayIds] = stackState;
    return (
        <OverlayStackContext value={stackState}>
            <PortalProvider>
                <View
                    collapsable={false}
                    importantForAccessibility={
                        overlayIds.length > 0 ? 'no-hide-descendants' : 'auto'
                    }
                    style={styles.content}
                >
                    {children}
                </View>
            </PortalProvider>
        </OverlayStackContext>
    );
};

const styles = StyleSheet.create({
    content: { flex: 1 },
});
