import {
    type BottomTabBarProps,
    type BottomTabNavigationOptions,
    createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Icon } from '../components';
import { useEnsureAlbumSlot } from '../hooks/useAlbumLimit';
import { useFeedback } from '../hooks/useFeedback';
import { useSettingsStore } from '../hooks/useSettingsStore';
import { AddAlbumSheet } from '../screens/add/AddAlbumSheet';
import { AlbumListScreen } from '../screens/albumList/AlbumListScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import type { HomeTabRoutes } from '../types/navigation';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator<HomeTabRoutes>();

const createTabOptions = (
    title: string,
    icon: 'albums' | 'heart' | 'stats-chart',
): BottomTabNavigationOptions => ({
    title,
    tabBarIcon: ({ focused, size }) => (
        <Icon
            name={focused ? icon : `${icon}-outline`}
            size={size}
            color={focused ? 'accent' : 'textMuted'}
        />
    ),
});

const HomeTabBar = (props: BottomTabBarProps): ReactElement => {
    const [isAddOpen, setIsAddOpen] = useState(false);
    const navigation = useNavigation();
    const { showToast } = useFeedback();
    const defaultList = useSettingsStore((settings) => settings.defaultList);
    const isWishListFocused = props.state.routes[props.state.index]?.name === 'WishList';
    const list = isWishListFocused ? 'wishlist' : defaultList;
    const ensureAlbumSlot = useEnsureAlbumSlot(() =>
        showToast({
            message: 'You can still check if you own an album.',
            tone: 'info',
            action: { label: 'Scan', onPress: () => navigation.navigate('Scanner', { list }) },
        }),
    );
    return (
        <>
            <FloatingTabBar
                {...props}
                onAddPress={async () => setIsAddOpen(await ensureAlbumSlot())}
            />
            <AddAlbumSheet
                isOpen={isAddOpen}
                initialList={list}
                onClose={() => setIsAddOpen(false)}
            />
        </>
    );
};

export const HomeTabNavigator = (): ReactElement => (
    <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <HomeTabBar {...props} />}
    >
        <Tab.Screen
            name="Collection"
            component={AlbumListScreen}
            options={createTabOptions('Collection', 'albums')}
        />
        <Tab.Screen
            name="WishList"
            component={AlbumListScreen}
            options={createTabOptions('Wish List', 'heart')}
        />
        <Tab.Screen
            name="Stats"
            component={StatsScreen}
            options={createTabOptions('Stats', 'stats-chart')}
        />
    </Tab.Navigator>
);
