import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_COLORS, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
    icon: IconName;
    tone?: Tone;
    size?: number;
}

export const IconTile = ({ icon, tone = 'accent', size = 36 }: IconTileProps): ReactElement => {
    const { colors } = useTheme();
    const { foreground, background } = TONE_COLORS[tone];
    const shape = { width: size, height: size, borderRadius: size * 0.3 };
    return (
        <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
            <Icon name={icon} size={size / 2} color={foreground} />
        </View>
    );
};

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
