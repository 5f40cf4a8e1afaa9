export * from './styleForEach';
export * from './ThemeProvider';
export * from './tokens';
export * from './typography';
