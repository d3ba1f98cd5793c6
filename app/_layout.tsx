export { ErrorScreen as ErrorBoundary } from '../src/features/shell/ErrorScreen';
export { RootLayout as default } from '../src/features/shell/RootLayout';

// A screen that a link opens has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
