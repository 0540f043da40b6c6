import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { RootStack } from './RootStack';

export const settingsScreens = (
    <RootStack.Group>
        <RootStack.Screen name="Settings" component={SettingsScreen} />
    </RootStack.Group>
);
