import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useLayoutEffect } from 'react';
import { Platform } from 'react-native';

/** Light status bar icons, for content that is dark in both themes. */
export const LightStatusBar = (): ReactElement => {
    const navigation = useNavigation();

    // On iOS the native stack's view controller decides the style and overrides StatusBar.
    useLayoutEffect(() => {
        if (Platform.OS !== 'ios') {
            return undefined;
        }
        navigation.setOptions({ statusBarStyle: 'light' });
        return () => navigation.setOptions({ statusBarStyle: 'auto' });
    }, [navigation]);

    return <StatusBar style="light" />;
};
