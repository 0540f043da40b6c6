import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { useIsUnlocked } from '../../hooks/useUnlock';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';

const AVATAR_SIZE = 56;

export const AccountProfile = ({ email }: { email: string }): ReactElement => {
    const styles = useStyles();
    const isUnlocked = useIsUnlocked();
    const [initial] = email.toUpperCase();
    return (
        <View style={styles.profile}>
            <View aria-hidden style={styles.avatar}>
                <AppText variant="heading" color="onAccent" allowFontScaling={false}>
                    {initial}
                </AppText>
            </View>
            <View style={styles.text}>
                <AppText variant="subheading" numberOfLines={1} ellipsizeMode="middle">
                    {email}
                </AppText>
                <AppText variant="secondary" color={isUnlocked ? 'accent' : 'text'}>
                    {isUnlocked ? 'Unlocked' : 'Free version'}
                </AppText>
            </View>
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        profile: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            paddingVertical: 6,
        },
        avatar: {
            alignItems: 'center',
            justifyContent: 'center',
            width: AVATAR_SIZE,
            height: AVATAR_SIZE,
            borderRadius: RADIUS.pill,
            backgroundColor: colors.accent,
        },
        text: { flex: 1 },
    }),
);
