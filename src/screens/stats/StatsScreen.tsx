import { useIsFocused, useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import {
    Button,
    HomeHeader,
    Screen,
    ScreenBody,
    Skeleton,
    StateView,
    useTabBarInset,
} from '../../components';
import { useCollectionStats } from '../../hooks/useStats';
import { RADIUS } from '../../theme';
import { LoadErrorView } from '../shared/LoadErrorView';
import { StatsCards } from './StatsCards';

const SKELETON_HEIGHTS = [76, 198, 134, 158];

export const StatsScreen = (): ReactElement => {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const bottomInset = useTabBarInset();
    const { data: stats, isError, refetch } = useCollectionStats();
    const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
    useScrollToTop(scrollViewRef);

    const renderContent = (): ReactElement => {
        if (isError) {
            return (
                <LoadErrorView subject="your stats" onRetry={refetch} bottomInset={bottomInset} />
            );
        }
        if (stats?.albumCount === 0) {
            return (
                <StateView
                    icon="stats-chart"
                    title="No stats yet"
                    message="Add albums to your Collection to see its decades, genres and playing time."
                    bottomInset={bottomInset}
                >
                    <Button
                        label="Go to Collection"
                        onPress={() => navigation.navigate('Home', { screen: 'Collection' })}
                    />
                </StateView>
            );
        }
        return (
            <ScreenBody ref={scrollViewRef} bottomInset={bottomInset} scrollsToTop={isFocused}>
                {stats ? (
                    <StatsCards stats={stats} />
                ) : (
                    SKELETON_HEIGHTS.map((height) => (
                        <Skeleton key={height} height={height} radius={RADIUS.card} />
                    ))
                )}
            </ScreenBody>
        );
    };

    return (
        <Screen>
            <HomeHeader
                title="Stats"
                subtitle="Your Collection"
                onTitlePress={() => scrollViewRef.current?.scrollTo({ y: 0 })}
            />
            {renderContent()}
        </Screen>
    );
};
