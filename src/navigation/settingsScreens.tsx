import { HelpScreen } from '../screens/help/HelpScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UnlockScreen } from '../screens/unlock/UnlockScreen';
import { RootStack, SLIDE_UP_OPTIONS } from './RootStack';

export const settingsScreens = (
    <RootStack.Group>
        <RootStack.Screen name="Settings" component={SettingsScreen} />
        <RootStack.Screen name="Unlock" component={UnlockScreen} options={SLIDE_UP_OPTIONS} />
        <RootStack.Screen name="Help" component={HelpScreen} />
    </RootStack.Group>
);
