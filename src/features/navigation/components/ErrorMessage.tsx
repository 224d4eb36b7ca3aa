import { EmptyState } from '@/components/ui/EmptyState';

interface Props {
  onRetry: () => void;
}

export function ErrorMessage({ onRetry }: Props) {
  return (
    <EmptyState
      icon="alert-triangle"
      title="Something went wrong."
      description="Your notes, bookmarks and progress are still on this phone."
      action={{ label: 'Try again', icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}
