export { SearchScreen as default } from '@/features/search/components/SearchScreen';
export { ErrorScreen as ErrorBoundary } from '@/features/navigation/components/ErrorScreen';
