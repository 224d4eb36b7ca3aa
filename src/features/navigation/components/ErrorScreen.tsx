import type { ErrorBoundaryProps } from 'expo-router';
import { StackScreen } from '@/components/ui/StackScreen';
import { ErrorMessage } from './ErrorMessage';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <StackScreen>
      <ErrorMessage onRetry={retry} />
    </StackScreen>
  );
}
