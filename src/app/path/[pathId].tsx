export { StudyPathScreen as default } from '@/features/paths/components/StudyPathScreen';
export { ErrorScreen as ErrorBoundary } from '@/features/navigation/components/ErrorScreen';
