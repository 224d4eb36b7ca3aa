import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LESSON_VIEWS, VIEW_LABELS } from '../lessonViews';
import type { LessonView } from '../preferencesStore';

const SEGMENTS = LESSON_VIEWS.map(view => ({ value: view, label: VIEW_LABELS[view] }));

interface Props {
  view: LessonView;
  onChange: (view: LessonView) => void;
}

export function ViewSwitch({ view, onChange }: Props) {
  return (
    <SegmentedControl label="Code view" segments={SEGMENTS} value={view} onChange={onChange} />
  );
}
