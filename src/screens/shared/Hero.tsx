import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { SPACING } from '../../theme';
import { useIsCompactWindow } from './useIsCompactWindow';

export interface HeroText {
    title: string;
    message: string;
}

interface HeroProps extends HeroText {
    /** The illustration. Screen readers skip it. */
    children: ReactNode;
}

/** The illustration, title and message that introduce a screen. */
export const Hero = ({ title, message, children }: HeroProps): ReactElement => (
    <View style={styles.hero}>
        <View aria-hidden style={styles.illustration}>
            {children}
        </View>
        <AppText role="heading" variant={useIsCompactWindow() ? 'heading' : 'title'} isCentered>
            {title}
        </AppText>
        <AppText color="textMuted" isCentered>
            {message}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    hero: { gap: SPACING.sm, paddingVertical: SPACING.sm },
    illustration: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: SPACING.lg,
    },
});
