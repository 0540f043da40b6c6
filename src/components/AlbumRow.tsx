import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../theme';
import type { AlbumFormat, CoverSource } from '../types/album';
import { AlbumSleeve } from './AlbumSleeve';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';

interface AlbumRowProps extends Omit<AppPressableProps, 'children'> {
    album: CoverSource;
    format: AlbumFormat;
    /** The lines below the title. Empty ones are omitted. */
    lines: (string | null | undefined)[];
    /** Content below the lines. */
    children?: ReactNode;
    /** Non-interactive content at the end of the touch target, such as a Badge. */
    trailing?: ReactNode;
    /** A separate control after the touch target, such as an IconButton. */
    action?: ReactNode;
    coverSize?: number;
}

export const AlbumRow = ({
    album,
    format,
    lines,
    children,
    trailing,
    action,
    coverSize = SIZES.rowCover,
    style,
    ...pressableProps
}: AlbumRowProps): ReactElement => {
    const content = (
        <>
            <AlbumSleeve album={album} format={format} size={coverSize} />
            <View style={styles.expanded}>
                <AppText variant="rowTitle" numberOfLines={1}>
                    {album.title}
                </AppText>
                {lines.filter(Boolean).map((line, index) => (
                    <AppText
                        key={index}
                        variant={index === 0 ? 'secondary' : 'caption'}
                        color="textMuted"
                        numberOfLines={1}
                    >
                        {line}
                    </AppText>
                ))}
                {children}
            </View>
            {trailing}
        </>
    );
    const rowStyle = [styles.row, !!action && styles.expanded, style];
    const row = pressableProps.onPress ? (
        <AppPressable {...pressableProps} style={rowStyle}>
            {content}
        </AppPressable>
    ) : (
        <View style={rowStyle}>{content}</View>
    );
    if (!action) {
        return row;
    }
    return (
        <View style={styles.withAction}>
            {row}
            {action}
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingVertical: SPACING.sm,
    },
    expanded: { flex: 1 },
    withAction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
