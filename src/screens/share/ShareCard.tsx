import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, Card, Chip, Icon, ToggleRow } from '../../components';
import { useShareLink } from '../../hooks/useShareLink';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';

export const ShareCard = (): ReactElement => {
    const styles = useStyles();
    const { url, canChange, changeLink, copyLink, sendLink } = useShareLink();
    return (
        <Card isPadded={false}>
            <ToggleRow
                icon="link"
                title="Share List"
                subtitle="Notes and prices stay private"
                value={url !== null}
                isDisabled={!canChange}
                onChange={(isEnabled) => void changeLink(isEnabled ? 'enable' : 'disable')}
            />
            <View style={styles.content}>
                {url !== null && (
                    <>
                        <AppPressable
                            aria-label="Copy link"
                            accessibilityHint={url}
                            onPress={() => copyLink(url)}
                            style={styles.link}
                        >
                            <AppText variant="secondary" numberOfLines={1} style={styles.url}>
                                {url.replace(/^https?:\/\//, '')}
                            </AppText>
                            <Icon name="copy-outline" color="accent" />
                        </AppPressable>
                        <View style={styles.actions}>
                            <Chip
                                icon="share-outline"
                                label="Send Link"
                                onPress={() => sendLink(url)}
                            />
                            <Chip
                                icon="refresh"
                                label="New Link"
                                isDisabled={!canChange}
                                onPress={() => void changeLink('regenerate')}
                            />
                        </View>
                    </>
                )}
                <AppText variant="caption" color="textMuted">
                    Anyone with the link can see the covers, release details and tracks in your
                    Collection and Wish List, but not your email or personal fields.
                </AppText>
            </View>
        </Card>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        content: { gap: 6, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
        link: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            minHeight: 48,
            paddingHorizontal: SPACING.lg,
            borderRadius: RADIUS.field,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.background,
        },
        url: { flex: 1 },
        actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    }),
);
