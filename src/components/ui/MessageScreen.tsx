import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { EmptyState } from './EmptyState';
import { StackScreen } from './StackScreen';

const HOME_ACTION = { label: 'Browse lessons', onPress: () => router.dismissTo('/') };

type Props = ComponentProps<typeof EmptyState>;

/** A whole screen for one message. The default action returns to Home. */
export function MessageScreen({ action = HOME_ACTION, ...emptyStateProps }: Props) {
  return (
    <StackScreen>
      <EmptyState action={action} {...emptyStateProps} />
    </StackScreen>
  );
}
