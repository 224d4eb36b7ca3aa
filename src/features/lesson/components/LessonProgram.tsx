import { router } from 'expo-router';
import { useMemo } from 'react';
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
  const analysis = useMemo(() => analyzeProgram(body.algorithm, body.python), [body]);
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
