import { RootStack } from './RootStack';

// PLACEHOLDER
export const settingsScreens = <RootStack.Group>{null}</RootStack.Group>;
