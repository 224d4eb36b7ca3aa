import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { RADIUS } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SaveStatus } from '@/lib/storage/recordStore';
import { MAX_NOTE_LENGTH, retryNoteSave, setNoteText, useNote } from '../noteStore';

const STATUS_LABELS: Record<SaveStatus, string> = {
  saved: 'Saved',
  saving: 'Saving',
  failed: 'Not saved',
  unreadable: 'Not loaded',
};

const ERROR_MESSAGES: Partial<Record<SaveStatus, string>> = {
  failed: "This note isn't saved. Free some space on your phone, then retry.",
  unreadable: "Your saved note couldn't be opened.",
};

interface Props {
  lessonId: string;
}

export function NoteEditor({ lessonId }: Props) {
  const { text, saveStatus } = useNote(lessonId);
  const errorMessage = ERROR_MESSAGES[saveStatus];
  const lengthLabel = [text.length, MAX_NOTE_LENGTH]
    .map(count => count.toLocaleString('en'))
    .join('/');

  useAnnouncement(errorMessage);

  return (
    <Section
      title="My note"
      accessory={
        <Text variant="caption" color={errorMessage ? 'error' : 'textMuted'}>
          {text.trim() === '' ? lengthLabel : `${STATUS_LABELS[saveStatus]} · ${lengthLabel}`}
        </Text>
      }
    >
      {errorMessage && (
        <Banner
          tone="error"
          icon="alert-circle"
          message={errorMessage}
          action={{ label: 'Retry', onPress: () => retryNoteSave(lessonId) }}
        />
      )}
      <TextField
        label="My note"
        placeholder="Write down what you want to remember."
        value={text}
        onChangeText={nextText => setNoteText(lessonId, nextText)}
        maxLength={MAX_NOTE_LENGTH}
        isInvalid={saveStatus === 'failed'}
        multiline
        textAlignVertical="top"
        containerStyle={styles.container}
        style={styles.input}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card },
  // The maximum keeps the whole field above the keyboard of a small phone.
  input: { minHeight: 96, maxHeight: 200, lineHeight: 22 },
});
