import { RootStack } from './RootStack';

// PLACEHOLDER
export const addScreens = <RootStack.Group>{null}</RootStack.Group>;
