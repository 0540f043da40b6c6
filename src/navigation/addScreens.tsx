import { BarcodeLookupScreen } from '../screens/lookup/BarcodeLookupScreen';
import { LookupResultScreen } from '../screens/lookup/LookupResultScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { ScanQueueScreen } from '../screens/scanner/ScanQueueScreen';
import { FindDetailsScreen } from '../screens/search/FindDetailsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { RootStack, SLIDE_UP_OPTIONS } from './RootStack';

export const addScreens = (
    <RootStack.Group>
        <RootStack.Screen name="Scanner" component={ScannerScreen} options={SLIDE_UP_OPTIONS} />
        <RootStack.Screen name="ScanQueue" component={ScanQueueScreen} />
        <RootStack.Screen name="BarcodeLookup" component={BarcodeLookupScreen} />
        <RootStack.Screen name="Search" component={SearchScreen} />
        <RootStack.Screen name="LookupResult" component={LookupResultScreen} />
        <RootStack.Screen name="FindDetails" component={FindDetailsScreen} />
    </RootStack.Group>
);
