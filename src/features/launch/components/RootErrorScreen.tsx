import type { ErrorBoundaryProps } from 'expo-router';
import { Screen } from '@/components/ui/Screen';
import { ErrorMessage } from '@/features/navigation/components/ErrorMessage';
import { PreferredThemeProvider } from '@/features/preferences/components/PreferredThemeProvider';

/** Replaces the root layout, so it has no navigator and provides its own theme. */
export function RootErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <PreferredThemeProvider>
      <Screen>
        <ErrorMessage onRetry={retry} />
      </Screen>
    </PreferredThemeProvider>
  );
}
