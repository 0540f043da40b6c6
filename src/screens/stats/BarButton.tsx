import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppPressable } from '../../components';
import { formatCount } from '../../utils/labels';
import type { ChartBar } from '../../utils/statsCharts';

interface BarButtonProps extends Pick<ViewProps, 'style' | 'children'> {
    bar: ChartBar;
}

/** Lists the albums that `bar` counts when pressed. An empty bar is not interactive. */
export const BarButton = ({ bar, ...viewProps }: BarButtonProps): ReactElement => {
    const navigation = useNavigation();
    const label = `${bar.label}, ${formatCount(bar.albumCount, 'album')}`;
    if (bar.albumCount === 0) {
        return <View {...viewProps} accessible role="img" aria-label={label} />;
    }
    return (
        <AppPressable
            {...viewProps}
            aria-label={label}
            onPress={() =>
                navigation.navigate('FilteredAlbums', {
                    title: bar.label,
                    filter: { list: 'collection', ...bar.filter },
                })
            }
        />
    );
};
