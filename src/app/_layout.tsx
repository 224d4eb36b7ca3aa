export { RootLayout as default } from '@/features/launch/components/RootLayout';
export { RootErrorScreen as ErrorBoundary } from '@/features/launch/components/RootErrorScreen';

// A deep link opens above the tabs, so Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
