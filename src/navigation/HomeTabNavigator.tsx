import type { ReactElement } from 'react';

import { HomeHeader, Screen } from '../components';

// PLACEHOLDER
export const HomeTabNavigator = (): ReactElement => (
    <Screen>
        <HomeHeader title="Collection" subtitle="" />
    </Screen>
);
