import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface Props extends ComponentProps<typeof TextField> {
  errorMessage?: string;
}

/** A monospaced field that the keyboard does not correct, with its error below it. */
export function ValueField({ errorMessage, ...fieldProps }: Props) {
  useAnnouncement(errorMessage);
  return (
    <View style={styles.container}>
      <TextField
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        accessibilityHint={errorMessage}
        isInvalid={errorMessage !== undefined}
        style={[styles.input, fieldProps.multiline && styles.multilineInput]}
        {...fieldProps}
      />
      {errorMessage !== undefined && (
        <View style={styles.error}>
          <Icon name="alert-circle" size={15} color="error" />
          <Text variant="small" color="error" style={styles.errorMessage}>
            {errorMessage}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  input: { fontFamily: FONTS.code },
  multilineInput: { minHeight: 108, maxHeight: 180, textAlignVertical: 'top' },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  errorMessage: { flex: 1 },
});
