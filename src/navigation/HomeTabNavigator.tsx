import {
    type BottomTabBarProps,
    type BottomTabNavigationOptions,
    createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Icon } from '../components';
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

// PLACEHOLDER: the Add sheet and the Stats tab.
const HomeTabBar = (props: BottomTabBarProps): ReactElement => (
    <FloatingTabBar
        {...props}
        onAddPress={() => props.navigation.navigate('Scanner', { list: 'collection' })}
    />
);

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
