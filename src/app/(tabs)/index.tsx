export { HomeScreen as default } from '@/features/home/components/HomeScreen';
export { ErrorScreen as ErrorBoundary } from '@/features/navigation/components/ErrorScreen';
