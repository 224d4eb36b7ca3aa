export { CategoryScreen as default } from '@/features/category/components/CategoryScreen';
export { ErrorScreen as ErrorBoundary } from '@/features/navigation/components/ErrorScreen';
