import { useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useCatalog } from '@/features/catalog/catalogStore';
import { formatCount } from '@/lib/format/formatCount';

const MAX_QUERY_LENGTH = 100;

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({ text, onChangeText, onSubmit }: Props) {
  const { lessons } = useCatalog();
  const inputRef = useRef<TextInput>(null);

  const clearText = () => {
    onChangeText('');
    inputRef.current?.focus();
  };

  return (
    <TextField
      ref={inputRef}
      label="Search lessons"
      placeholder={`Search ${formatCount(lessons.length, 'lesson')}`}
      value={text}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="textMuted" />}
      trailing={
        text !== '' && (
          <IconButton label="Clear search" variant="plain" onPress={clearText}>
            <Icon name="x" size={18} color="textMuted" />
          </IconButton>
        )
      }
      containerStyle={styles.container}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  input: { paddingHorizontal: SPACING.sm },
});
