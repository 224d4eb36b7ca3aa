import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/components/ui/tones';
import { DIFFICULTY_LABELS } from '../difficulty';
import type { Difficulty } from '../types';

const TONES: Record<Difficulty, Tone> = { easy: 'success', medium: 'warning', hard: 'error' };

interface Props {
  difficulty: Difficulty;
}

export function DifficultyBadge({ difficulty }: Props) {
  return <Badge label={DIFFICULTY_LABELS[difficulty]} tone={TONES[difficulty]} />;
}
