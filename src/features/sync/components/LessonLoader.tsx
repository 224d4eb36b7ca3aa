import type { ReactNode } from 'react';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { useCatalog } from '@/features/catalog/catalogStore';
import { useLessonBody } from '@/features/catalog/hooks/useLessonBody';
import type { LessonBody, LessonSummary } from '@/features/catalog/types';
import { useManualSync } from '../hooks/useManualSync';

type RenderLesson = (lesson: LessonSummary, body: LessonBody) => ReactNode;

interface Props {
  lessonId: string;
  children: RenderLesson;
}

/** Renders `children` with a stored lesson, or a screen that says why it cannot be shown. */
export function LessonLoader({ lessonId, children }: Props) {
  const lesson = useCatalog().lessonsById.get(lessonId);
  if (!lesson) {
    return (
      <MessageScreen
        icon="book-open"
        title="This lesson isn't available."
        description="It may have been removed. If it comes back, so will your bookmark, note and progress."
      />
    );
  }
  return <BodyLoader lesson={lesson} renderLesson={children} />;
}

interface BodyLoaderProps {
  lesson: LessonSummary;
  renderLesson: RenderLesson;
}

function BodyLoader({ lesson, renderLesson }: BodyLoaderProps) {
  const { data: body, isError } = useLessonBody(lesson);
  const { isSyncing, requestSync } = useManualSync();

  if (body) return renderLesson(lesson, body);
  if (isError) {
    return (
      <MessageScreen
        icon="download-cloud"
        title="This lesson needs downloading again."
        description="The saved copy couldn't be read. Your note and progress are safe."
        action={{ label: 'Download', icon: 'download', disabled: isSyncing, onPress: requestSync }}
      />
    );
  }
  return <StackScreen />;
}
