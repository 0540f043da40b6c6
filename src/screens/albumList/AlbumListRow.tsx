import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumRow, AppText } from '../../components';
import { FORMAT_LABELS } from '../../utils/labels';
import { type AlbumCellProps, areCellPropsEqual, getPressableProps } from './albumCell';
import { Annotations } from './Annotations';
import { SelectionMark } from './SelectionMark';

export const AlbumListRow = memo(function AlbumListRow(props: AlbumCellProps): ReactElement {
    const { item, annotations, isSelected } = props;
    const trailing = (
        <>
            <View style={styles.details}>
                <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
                    {FORMAT_LABELS[item.format]}
                </AppText>
                {item.releaseYear !== null && (
                    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
                        {item.releaseYear}
                    </AppText>
                )}
            </View>
            {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
        </>
    );
    return (
        <AlbumRow
            {...getPressableProps(props)}
            album={item}
            format={item.format}
            lines={[item.artist]}
            trailing={trailing}
        >
            <Annotations annotations={annotations} />
        </AlbumRow>
    );
}, areCellPropsEqual);

const styles = StyleSheet.create({
    details: { alignItems: 'flex-end' },
});
