import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { createThemedStyles, SPACING } from '../theme';
import { AppText } from './AppText';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';

const COMPACT_WINDOW_HEIGHT = 700;

interface StateViewProps {
    icon: IconName;
    title: string;
    message?: string;
    /** The next actions, as Buttons. */
    children?: ReactNode;
    /** The height of whatever covers the bottom of the view, such as the tab bar. */
    bottomInset?: number;
}

/** An empty, offline or error state that fills the remaining space. */
export const StateView = ({
    icon,
    title,
    message,
    children,
    bottomInset = SPACING.xxl,
}: StateViewProps): ReactElement => {
    const styles = useStyles();
    const size = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 88 : 132;
    return (
        <ScrollView
            scrollsToTop={false}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.lg }]}
        >
            <View aria-hidden style={styles.illustration}>
                <Disc format="vinyl" size={size * 0.94} />
                <View
                    style={[
                        styles.sleeve,
                        { width: size, height: size, marginRight: -size * 0.44 },
                    ]}
                >
                    <Icon name={icon} size={size * 0.38} color="accent" />
                </View>
            </View>
            <AppText role="heading" variant="heading" isCentered>
                {title}
            </AppText>
            {!!message && (
                <AppText color="textMuted" isCentered>
                    {message}
                </AppText>
            )}
            <View style={styles.actions}>{children}</View>
        </ScrollView>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        content: {
            flexGrow: 1,
            alignSelf: 'center',
            justifyContent: 'center',
            gap: SPACING.sm,
            width: '100%',
            maxWidth: 420,
            paddingHorizontal: SPACING.xxl,
            paddingTop: SPACING.lg,
        },
        illustration: {
            flexDirection: 'row-reverse',
            alignItems: 'center',
            alignSelf: 'center',
            marginBottom: SPACING.lg,
        },
        sleeve: {
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: 14,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        actions: { gap: SPACING.md, marginTop: SPACING.lg },
    }),
);
