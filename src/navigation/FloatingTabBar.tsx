import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, IconButton, TAB_BAR_HEIGHT, useBottomInset } from '../components';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../theme';

const ICON_SIZE = 21;

interface FloatingTabBarProps extends BottomTabBarProps {
    onAddPress: () => void;
}

/** A screen hides the bar with the option `tabBarStyle: { display: 'none' }`. */
export const FloatingTabBar = ({
    state,
    descriptors,
    navigation,
    onAddPress,
}: FloatingTabBarProps): ReactElement | null => {
    const styles = useStyles();
    const { scheme, colors } = useTheme();
    const paddingBottom = useBottomInset();
    const tabs = state.routes.map((route, index) => ({
        route,
        isFocused: index === state.index,
        options: descriptors[route.key]?.options,
    }));

    if (StyleSheet.flatten(tabs[state.index]?.options?.tabBarStyle)?.display === 'none') {
        return null;
    }

    const renderTab = ({ route, isFocused, options }: (typeof tabs)[number]): ReactElement => {
        const color = isFocused ? 'accent' : 'textMuted';
        const handlePress = (): void => {
            const event = navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
            });
            if (!isFocused && !event.defaultPrevented) {
                navigation.navigate(route.name);
            }
        };
        return (
            <AppPressable
                key={route.key}
                role="tab"
                aria-label={options?.title}
                aria-selected={isFocused}
                onPress={handlePress}
                style={[styles.tab, isFocused && styles.focusedTab]}
            >
                {options?.tabBarIcon?.({
                    focused: isFocused,
                    color: colors[color],
                    size: ICON_SIZE,
                })}
                <AppText
                    variant="micro"
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.15}
                >
                    {options?.title}
                </AppText>
            </AppPressable>
        );
    };

    return (
        <View style={[styles.container, { paddingBottom }]}>
            <LinearGradient
                colors={[colors.backgroundTransparent, colors.background]}
                locations={[0, 0.85]}
                style={[StyleSheet.absoluteFill, styles.fade]}
            />
            <View style={styles.pill}>
                <BlurView tint={scheme} intensity={60} style={styles.blur}>
                    <View role="tablist" style={styles.tabs}>
                        {tabs.map(renderTab)}
                    </View>
                </BlurView>
            </View>
            <IconButton
                variant="accent"
                icon="add"
                label="Add Album"
                size={TAB_BAR_HEIGHT}
                onPress={onAddPress}
            />
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        container: {
            position: 'absolute',
            right: 0,
            bottom: 0,
            left: 0,
            flexDirection: 'row',
            justifyContent: 'center',
            gap: 10,
            paddingTop: SPACING.xl,
            paddingHorizontal: SPACING.screen,
            pointerEvents: 'box-none',
        },
        fade: { pointerEvents: 'none' },
        pill: {
            flex: 1,
            maxWidth: 380,
            borderRadius: RADIUS.pill,
            boxShadow: `0 0 0 1px ${colors.border}, 0 8px 24px ${colors.shadow}`,
        },
        blur: { borderRadius: RADIUS.pill, overflow: 'hidden' },
        tabs: {
            flexDirection: 'row',
            height: TAB_BAR_HEIGHT,
            padding: 6,
            backgroundColor: colors.surfaceTranslucent,
        },
        tab: {
            flexGrow: 1,
            alignItems: 'center',
            justifyContent: 'center',
            gap: 1,
            borderRadius: RADIUS.pill,
        },
        focusedTab: { backgroundColor: colors.accentSoft },
    }),
);
