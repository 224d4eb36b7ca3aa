import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { validateInput, type ProgramInput } from '@/lib/pseudocode';
import { ValueField } from './ValueField';

/** A longer default, such as a graph, gets a field of several lines. */
const MAX_SINGLE_LINE_LENGTH = 32;

interface Props {
  inputs: readonly ProgramInput[];
  onRun: (literalsByName: Record<string, string>) => void;
}

/** The "Edit input" button and its sheet. Typed text is kept when the sheet is dismissed. */
export function InputEditor({ inputs, onRun }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const [typedTexts, setTypedTexts] = useState<ReadonlyMap<string, string>>(new Map());
  if (inputs.length === 0) return null;

  const fields = inputs.map(input => {
    const text = typedTexts.get(input.name) ?? input.defaultText;
    return { ...input, text, validation: validateInput(input, text) };
  });
  const literals = fields.flatMap(({ name, validation }) =>
    validation.isValid ? [[name, validation.literal] as const] : []
  );

  const runWithInputs = () => {
    onRun(Object.fromEntries(literals));
    setIsOpen(false);
  };

  return (
    <>
      <Chip label="Edit input" icon="edit-2" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text role="heading" variant="heading">
          Try your own input
        </Text>
        {fields.map(({ name, defaultText, text, validation }) => (
          <View key={name} style={styles.field}>
            <Text variant="code" color="textMuted">
              {name}
            </Text>
            <ValueField
              label={name}
              value={text}
              multiline={defaultText.length > MAX_SINGLE_LINE_LENGTH}
              errorMessage={validation.isValid ? undefined : validation.message}
              onChangeText={nextText => setTypedTexts(new Map(typedTexts).set(name, nextText))}
            />
          </View>
        ))}
        <View style={styles.actions}>
          <Button
            label="Reset"
            variant="secondary"
            onPress={() => setTypedTexts(new Map())}
            style={styles.action}
          />
          <Button
            label="Run"
            disabled={literals.length < fields.length}
            onPress={runWithInputs}
            style={styles.action}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.sm },
  action: { flex: 1 },
});
