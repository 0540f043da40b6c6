import {
    createNativeStackNavigator,
    type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootRoutes } from '../types/navigation';

export const RootStack = createNativeStackNavigator<RootRoutes>();

/** For screens with a Close button. A native modal would cover the app's sheets and dialogs. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
    animation: 'slide_from_bottom',
    animationDuration: 300,
};
