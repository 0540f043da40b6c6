import { ExportScreen } from '../screens/transfer/ExportScreen';
import { ImportScreen } from '../screens/transfer/ImportScreen';
import { RootStack } from './RootStack';

export const transferScreens = (
    <RootStack.Group>
        <RootStack.Screen name="Import" component={ImportScreen} />
        <RootStack.Screen name="Export" component={ExportScreen} />
    </RootStack.Group>
);
