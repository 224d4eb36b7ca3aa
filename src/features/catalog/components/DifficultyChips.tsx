import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { playSelectionHaptic } from '@/lib/haptics';
import { DIFFICULTY_LABELS, type DifficultyFilter } from '../difficulty';
import { DIFFICULTIES } from '../types';

const FILTERS = ['all', ...DIFFICULTIES] as const;

interface Props {
  value: DifficultyFilter;
  onChange: (value: DifficultyFilter) => void;
}

export function DifficultyChips({ value, onChange }: Props) {
  const selectFilter = (filter: DifficultyFilter) => {
    playSelectionHaptic();
    onChange(filter);
  };
  return (
    <View role="radiogroup" aria-label="Difficulty" style={styles.chips}>
      {FILTERS.map(filter => (
        <Chip
          key={filter}
          role="radio"
          aria-checked={filter === value}
          label={DIFFICULTY_LABELS[filter]}
          variant={filter === value ? 'selected' : 'outlined'}
          onPress={() => selectFilter(filter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
