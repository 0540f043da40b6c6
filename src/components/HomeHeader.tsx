import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { HelpButton } from './HelpButton';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useIsNarrowWindow } from './useIsNarrowWindow';

export const HOME_HEADER_HEIGHT = 76;

interface HomeHeaderProps {
    title: string;
    subtitle: string;
    onTitlePress?: () => void;
    /** Makes the subtitle a button. `hint` tells screen readers what it opens. */
    subtitleAction?: { hint: string; onPress: () => void };
}

/** The header of a tab screen, with the account, settings and help buttons. */
export const HomeHeader = ({
    title,
    subtitle,
    onTitlePress,
    subtitleAction,
}: HomeHeaderProps): ReactElement => {
    const navigation = useNavigation();
    const isNarrow = useIsNarrowWindow();
    const subtitleText = (
        <AppText variant="secondary" isTabular>
            {subtitle}
        </AppText>
    );
    return (
        <View style={styles.header}>
            <View style={styles.text}>
                <Pressable accessible={false} tabIndex={-1} onPress={onTitlePress}>
                    <AppText
                        role="heading"
                        variant={isNarrow ? 'heading' : 'title'}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        maxFontSizeMultiplier={1.3}
                    >
                        {title}
                    </AppText>
                </Pressable>
                {subtitleAction ? (
                    <AppPressable
                        aria-label={subtitle}
                        accessibilityHint={subtitleAction.hint}
                        onPress={subtitleAction.onPress}
                        style={styles.subtitleButton}
                    >
                        {subtitleText}
                        <Icon name="chevron-forward" size={12} />
                    </AppPressable>
                ) : (
                    subtitleText
                )}
            </View>
            <IconButton
                icon="person-outline"
                label="Account"
                onPress={() => navigation.navigate('Account')}
            />
            <IconButton
                icon="settings-outline"
                label="Settings"
                onPress={() => navigation.navigate('Settings')}
            />
            <HelpButton />
        </View>
    );
};

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        minHeight: HOME_HEADER_HEIGHT,
        paddingHorizontal: SPACING.screen,
    },
    text: { flex: 1, paddingVertical: SPACING.md },
    // The negative margins offset the padding that makes a full-size touch target.
    subtitleButton: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        gap: 2,
        marginTop: -10,
        paddingTop: 10,
        marginBottom: -SPACING.lg,
        paddingBottom: SPACING.lg,
    },
});
