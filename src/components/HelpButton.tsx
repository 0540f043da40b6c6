import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { formatCount } from '../utils/labels';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Provides the number of support replies that the user has not read. */
export const UnreadReplyCountContext = createContext(0);

export const HelpButton = (): ReactElement => {
    const styles = useStyles();
    const navigation = useNavigation();
    const unreadCount = useContext(UnreadReplyCountContext);
    const label =
        unreadCount > 0
            ? `Help, ${formatCount(unreadCount, 'unread reply', 'unread replies')}`
            : 'Help';
    return (
        <View>
            <IconButton icon="help" label={label} onPress={() => navigation.navigate('Help')} />
            {unreadCount > 0 && (
                <View aria-hidden style={styles.badge}>
                    <AppText variant="micro" color="onAccent" allowFontScaling={false}>
                        {unreadCount}
                    </AppText>
                </View>
            )}
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        badge: {
            position: 'absolute',
            top: -2,
            right: -2,
            minWidth: 18,
            height: 18,
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: SPACING.xs,
            borderRadius: RADIUS.pill,
            backgroundColor: colors.accent,
            pointerEvents: 'none',
        },
    }),
);
