import { Section } from '@/components/ui/Section';
import { useCatalog } from '@/features/catalog/catalogStore';
import { useCompletedLessonIds } from '@/features/progress/progressStore';
import { summarizeProgress } from '@/features/progress/summarizeProgress';
import { selectPathLessons, STUDY_PATHS } from '../studyPaths';
import { StudyPathCard } from './StudyPathCard';

export function StudyPathList() {
  const { lessons } = useCatalog();
  const completedLessonIds = useCompletedLessonIds();
  const entries = STUDY_PATHS.map(path => ({
    path,
    progress: summarizeProgress(selectPathLessons(path, lessons), completedLessonIds),
  })).filter(({ progress }) => progress.lessonCount > 0);

  if (entries.length === 0) return null;
  return (
    <Section title="Study paths">
      {entries.map(({ path, progress }) => (
        <StudyPathCard key={path.id} path={path} progress={progress} />
      ))}
    </Section>
  );
}
