import { RootStack } from './RootStack';

// PLACEHOLDER
export const transferScreens = <RootStack.Group>{null}</RootStack.Group>;
