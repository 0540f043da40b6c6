import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';

const GradientBackdrop = memo(function GradientBackdrop(): ReactElement {
    const { colors } = useTheme();
    return (
        <LinearGradient colors={[colors.gradientTop, colors.background]} style={styles.gradient} />
    );
});

interface ScreenProps {
    /** Replaces the gradient. It is drawn from edge to edge, behind the status bar. */
    backdrop?: ReactNode;
    children: ReactNode;
}

/** The root of every screen. ScreenBody and BottomBar apply the bottom safe area. */
export const Screen = ({ backdrop, children }: ScreenProps): ReactElement => {
    const { colors } = useTheme();
    const { top, left, right } = useSafeAreaInsets();
    return (
        <View style={[styles.expanded, { backgroundColor: colors.background }]}>
            <View style={StyleSheet.absoluteFill}>{backdrop ?? <GradientBackdrop />}</View>
            <View
                style={[styles.expanded, { marginTop: top, marginLeft: left, marginRight: right }]}
            >
                {children}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    expanded: { flex: 1 },
    gradient: { height: '26%' },
});
