import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '../../components';
import { SPACING } from '../../theme';
import type { CollectionStats } from '../../types/stats';
import { formatPlayingTime, formatRoundedPrice } from '../../utils/statsCharts';

const SummaryTile = ({ value, caption }: { value: string; caption: string }): ReactElement => (
    <Card accessible role="group" aria-label={`${value} ${caption}`} style={styles.tile}>
        <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {value}
        </AppText>
        <AppText variant="secondary" color="textMuted">
            {caption}
        </AppText>
    </Card>
);

type SummaryTilesProps = Pick<CollectionStats, 'albumCount' | 'totalSeconds' | 'spending'>;

export const SummaryTiles = ({
    albumCount,
    totalSeconds,
    spending,
}: SummaryTilesProps): ReactElement => {
    const [mainTotal] = spending;
    return (
        <View style={styles.tiles}>
            <SummaryTile
                value={albumCount.toLocaleString()}
                caption={albumCount === 1 ? 'album' : 'albums'}
            />
            <SummaryTile value={formatPlayingTime(totalSeconds)} caption="of music" />
            {mainTotal && (
                <SummaryTile
                    value={formatRoundedPrice(mainTotal.amount, mainTotal.currency)}
                    caption={spending.length > 1 ? `spent in ${mainTotal.currency}` : 'spent'}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
    tile: { flexGrow: 1, gap: 0, maxWidth: '100%', padding: 14 },
});
