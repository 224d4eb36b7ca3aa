import type { IconName } from '@/components/ui/Icon';
import { GRADIENTS, type Gradient } from '@/constants/colors';
import { sortByDifficulty } from '@/features/catalog/difficulty';
import type { LessonSummary } from '@/features/catalog/types';

export interface StudyPath {
  id: string;
  name: string;
  description: string;
  icon: IconName;
  gradient: Gradient;
  audienceTags: readonly string[];
}

export const STUDY_PATHS: readonly StudyPath[] = [
  {
    id: 'python-basics',
    name: 'Python basics',
    description: 'See everyday logic turn into Python, from your first variable onwards.',
    icon: 'terminal',
    gradient: GRADIENTS.teal,
    audienceTags: ['beginner'],
  },
  {
    id: 'exam-revision',
    name: 'Exam revision',
    description: 'Read and trace the pseudocode that computing exams often ask about.',
    icon: 'edit-3',
    gradient: GRADIENTS.purple,
    audienceTags: ['exam'],
  },
  {
    id: 'interviews-and-contests',
    name: 'Interviews and contests',
    description: 'Learn the patterns behind coding interviews and programming contests.',
    icon: 'award',
    gradient: GRADIENTS.orange,
    audienceTags: ['interview', 'competitive'],
  },
];

/** The lessons of `path` from easy to hard, in catalog order within each difficulty. */
export function selectPathLessons(
  path: StudyPath,
  lessons: readonly LessonSummary[]
): LessonSummary[] {
  const pathLessons = lessons.filter(({ tags }) =>
    tags.some(tag => path.audienceTags.includes(tag.toLowerCase()))
  );
  return sortByDifficulty(pathLessons);
}
