import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const getAppVersion = (): string => Constants.expoConfig?.version ?? 'unknown';

export const getSystemVersion = (): string =>
    `${Platform.select({ ios: 'iOS', android: 'Android API', default: Platform.OS })} ${Platform.Version}`;
