import { RootStack } from './RootStack';

// PLACEHOLDER
export const albumScreens = <RootStack.Group>{null}</RootStack.Group>;
