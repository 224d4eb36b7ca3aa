export { SettingsScreen as default } from '@/features/settings/components/SettingsScreen';
export { ErrorScreen as ErrorBoundary } from '@/features/navigation/components/ErrorScreen';
