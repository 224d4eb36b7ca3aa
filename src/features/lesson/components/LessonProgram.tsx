import { router } from 'expo-router';
import { useDeferredValue, useMemo } from 'react';
import { Button } from '@/components/ui/Button';
import { SolidIcon } from '@/components/ui/SolidIcon';
import type { LessonBody } from '@/features/catalog/types';
import type { LessonView } from '@/features/preferences/preferencesStore';
import { analyzeProgram } from '../analyzeProgram';
import { CodePanel } from './CodePanel';

interface Props {
  lessonId: string;
  body: LessonBody;
  view: LessonView;
}

export function LessonProgram({ lessonId, body, view }: Props) {
  // The code is painted first; its output and line links follow.
  const isAfterFirstPaint = useDeferredValue(true, false);
  const analysis = useMemo(
    () => (isAfterFirstPaint ? analyzeProgram(body.algorithm, body.python) : null),
    [body, isAfterFirstPaint]
  );
  return (
    <>
      <CodePanel lessonId={lessonId} sources={body} analysis={analysis} view={view} />
      {analysis && (
        <Button
          label="Step through"
          icon={<SolidIcon name="play" size={18} color="onPrimary" />}
          onPress={() => router.navigate({ pathname: '/stepper/[lessonId]', params: { lessonId } })}
        />
      )}
    </>
  );
}
