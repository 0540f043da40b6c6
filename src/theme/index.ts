export * from './colors';
export * from './metrics';
export * from './navigationTheme';
export * from './ThemeProvider';
export * from './typography';
