import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/features/catalog/catalogStore';
import { CategoryTile } from '@/features/catalog/components/CategoryTile';
import type { Category } from '@/features/catalog/types';
import { playSelectionHaptic } from '@/lib/haptics';
import { CategoryOption } from './CategoryOption';

const ALL_CATEGORIES_LABEL = 'All categories';
const TILE_SIZE = 32;

interface Props {
  value: Category | undefined;
  onChange: (categoryId: string | null) => void;
}

export function CategoryPicker({ value, onChange }: Props) {
  const { categories } = useCatalog();
  const [isOpen, setIsOpen] = useState(false);
  const label = value?.name ?? ALL_CATEGORIES_LABEL;

  const openSheet = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const selectCategory = (categoryId: string | null) => {
    playSelectionHaptic();
    onChange(categoryId);
    setIsOpen(false);
  };

  return (
    <>
      <Chip
        label={label}
        aria-label={`Category: ${label}`}
        aria-expanded={isOpen}
        variant={value ? 'selected' : 'outlined'}
        icon="grid"
        trailingIcon="chevron-down"
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text role="heading" variant="heading">
          Category
        </Text>
        <View role="radiogroup" aria-label="Category">
          <CategoryOption
            label={ALL_CATEGORIES_LABEL}
            tile={<IconTile icon="grid" tone="neutral" size={TILE_SIZE} />}
            isSelected={!value}
            onPress={() => selectCategory(null)}
          />
          {categories.map(({ id, name }) => (
            <CategoryOption
              key={id}
              label={name}
              tile={<CategoryTile categoryId={id} size={TILE_SIZE} />}
              isSelected={id === value?.id}
              onPress={() => selectCategory(id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
