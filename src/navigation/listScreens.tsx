import { RootStack } from './RootStack';

// PLACEHOLDER
export const listScreens = <RootStack.Group>{null}</RootStack.Group>;
