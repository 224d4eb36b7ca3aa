import { Text } from '@/components/ui/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { ProgressSummary } from '../summarizeProgress';

interface Props {
  progress: ProgressSummary;
}

export function ProgressLabel({ progress }: Props) {
  const isNarrow = useIsNarrowLayout();
  if (progress.lessonCount === 0) return null;
  return (
    <Text variant={isNarrow ? 'caption' : 'small'} color="textMuted">
      {progress.label}
    </Text>
  );
}
