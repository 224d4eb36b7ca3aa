export { LessonScreen as default } from '@/features/lesson/components/LessonScreen';
export { ErrorScreen as ErrorBoundary } from '@/features/navigation/components/ErrorScreen';
