import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
    BottomBar,
    ListRow,
    RowGroup,
    Screen,
    ScreenBody,
    ScreenHeader,
    useAnnouncement,
} from '../../components';
import { useAlbumCounts } from '../../hooks/useAlbumQuery';
import { usePurchaseFlow } from '../../hooks/usePurchaseFlow';
import { useSessionStore } from '../../hooks/useSessionStore';
import { SPACING } from '../../theme';
import type { AlbumCounts } from '../../types/album';
import { FREE_ALBUM_LIMIT } from '../../utils/limits';
import { Hero } from '../shared/Hero';
import { useIsCompactWindow } from '../shared/useIsCompactWindow';
import { CoverStack } from './CoverStack';
import { UnlockButtons } from './UnlockButtons';
import { UnlockNotice } from './UnlockNotice';

/** With larger text, a fixed footer would leave no room for the content. */
const MAX_FIXED_FOOTER_FONT_SCALE = 1.3;
const UNLOCKED_TITLE = 'Gatefold is unlocked';

const describeLimit = (counts?: AlbumCounts): string => {
    const albumCount = counts ? counts.collection + counts.wishlist : 0;
    const usage = albumCount > 0 ? `, and you have ${albumCount.toLocaleString()}` : '';
    return `The free version holds ${FREE_ALBUM_LIMIT} albums${usage}. Unlock once to remove the limit.`;
};

export const UnlockScreen = (): ReactElement => {
    const flow = usePurchaseFlow();
    const { data: counts } = useAlbumCounts();
    const isAccountUnlocked = useSessionStore((state) => state.account?.unlocked);
    const { fontScale } = useWindowDimensions();
    const isCompact = useIsCompactWindow();
    const isFooterFixed = fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;
    const isUnlocked = flow.state === 'unlocked';
    useAnnouncement(isUnlocked ? UNLOCKED_TITLE : null);
    const footer = (
        <>
            <UnlockNotice state={flow.state} />
            <UnlockButtons {...flow} />
        </>
    );
    return (
        <Screen>
            <ScreenHeader leading="close" />
            <ScreenBody
                bottomInset={isFooterFixed ? SPACING.lg : undefined}
                contentContainerStyle={styles.content}
            >
                <Hero
                    title={isUnlocked ? UNLOCKED_TITLE : 'Room for every album'}
                    message={
                        isUnlocked
                            ? 'Thank you. Add as many albums as you like.'
                            : describeLimit(counts)
                    }
                >
                    <CoverStack size={isCompact ? 96 : 136} hasCheckmark={isUnlocked} />
                </Hero>
                <RowGroup>
                    <ListRow
                        icon="infinite"
                        title="Unlimited albums"
                        subtitle="Collection and Wish List"
                    />
                    <ListRow
                        icon="card-outline"
                        title={isUnlocked ? 'Nothing more to pay' : 'Pay once'}
                        subtitle="No subscription"
                    />
                    <ListRow
                        icon="phone-portrait-outline"
                        title="All your devices"
                        subtitle={isAccountUnlocked ? 'Sign in on each one' : 'With a free account'}
                    />
                </RowGroup>
                {!isFooterFixed && footer}
            </ScreenBody>
            {isFooterFixed && <BottomBar>{footer}</BottomBar>}
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { justifyContent: 'center' },
});
