export { StepperScreen as default } from '@/features/stepper/components/StepperScreen';
export { ErrorScreen as ErrorBoundary } from '@/features/navigation/components/ErrorScreen';
