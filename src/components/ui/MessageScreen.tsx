import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { BackButton } from './BackButton';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

const HOME_ACTION = { label: 'Browse lessons', onPress: () => router.dismissTo('/') };

type Props = ComponentProps<typeof EmptyState>;

/** A whole screen for one message. The default action returns to Home. */
export function MessageScreen({ action = HOME_ACTION, ...emptyStateProps }: Props) {
  return (
    <Screen>
      <TopBar>
        <BackButton />
      </TopBar>
      <EmptyState action={action} {...emptyStateProps} />
    </Screen>
  );
}
