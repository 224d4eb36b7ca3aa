import type { ErrorBoundaryProps } from 'expo-router';
import { BackButton } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { ErrorMessage } from './ErrorMessage';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <TopBar>
        <BackButton />
      </TopBar>
      <ErrorMessage onRetry={retry} />
    </Screen>
  );
}
