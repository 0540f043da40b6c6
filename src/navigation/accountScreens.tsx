import { RootStack } from './RootStack';

// PLACEHOLDER
export const accountScreens = <RootStack.Group>{null}</RootStack.Group>;
