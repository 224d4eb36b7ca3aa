import { isIconName, type IconName } from '@/components/ui/Icon';
import { GRADIENTS, type Gradient } from '@/constants/colors';
import { useCatalog } from '../catalogStore';

const { blue, green, purple, orange, teal, amber } = GRADIENTS;
const CATEGORY_GRADIENTS = [blue, green, purple, orange, teal, amber];

interface CategoryAppearance {
  name: string;
  icon: IconName;
  gradient: Gradient;
}

export function useCategoryAppearance(categoryId: string): CategoryAppearance {
  const { categories } = useCatalog();
  const categoryIndex = categories.findIndex(({ id }) => id === categoryId);
  const { name = '', icon = '' } = categories[categoryIndex] ?? {};
  return {
    name,
    icon: isIconName(icon) ? icon : 'book-open',
    gradient: CATEGORY_GRADIENTS[categoryIndex % CATEGORY_GRADIENTS.length] ?? blue,
  };
}
