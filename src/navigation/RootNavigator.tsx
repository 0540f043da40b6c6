import type { ReactElement } from 'react';

import { accountScreens } from './accountScreens';
import { addScreens } from './addScreens';
import { albumScreens } from './albumScreens';
import { HomeTabNavigator } from './HomeTabNavigator';
import { listScreens } from './listScreens';
import { RootStack } from './RootStack';
import { settingsScreens } from './settingsScreens';
import { transferScreens } from './transferScreens';

export const RootNavigator = (): ReactElement => (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
        <RootStack.Screen name="Home" component={HomeTabNavigator} />
        {addScreens}
        {albumScreens}
        {listScreens}
        {transferScreens}
        {accountScreens}
        {settingsScreens}
    </RootStack.Navigator>
);
