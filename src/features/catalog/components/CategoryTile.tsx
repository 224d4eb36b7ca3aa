import { GradientTile } from '@/components/ui/GradientTile';
import { useCategoryAppearance } from '../hooks/useCategoryAppearance';

interface Props {
  categoryId: string;
  size?: number;
}

export function CategoryTile({ categoryId, size }: Props) {
  const { icon, gradient } = useCategoryAppearance(categoryId);
  return <GradientTile icon={icon} gradient={gradient} size={size} />;
}
