import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumRow, AppText } from '../../components';
import { FORMAT_LABELS } from '../../utils/labels';
import { type AlbumViewProps, areViewPropsEqual, getPressableProps } from './albumViewProps';
import { Annotations } from './Annotations';
import { SelectionMark } from './SelectionMark';

export const AlbumListRow = memo(function AlbumListRow(props: AlbumViewProps): ReactElement {
    const { item, annotations, frame, isSelected } = props;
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
            style={frame}
        >
            <Annotations annotations={annotations} />
        </AlbumRow>
    );
}, areViewPropsEqual);

const styles = StyleSheet.create({
    details: { alignItems: 'flex-end' },
});
