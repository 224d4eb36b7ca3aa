export { BookmarksScreen as default } from '@/features/bookmarks/components/BookmarksScreen';
export { ErrorScreen as ErrorBoundary } from '@/features/navigation/components/ErrorScreen';
