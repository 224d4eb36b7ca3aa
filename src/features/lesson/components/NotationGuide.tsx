import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { NOTATION_ENTRIES } from '../notationEntries';
import { NotationEntry } from './NotationEntry';

export function NotationGuide() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Notation guide" variant="plain" onPress={() => setIsOpen(true)}>
        <Icon name="help-circle" color="textMuted" />
      </IconButton>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text role="heading" variant="heading">
          Reading pseudocode
        </Text>
        <Text variant="small" color="textMuted">
          Each card shows pseudocode above its Python. In a lesson, tap a line to see its match.
        </Text>
        {NOTATION_ENTRIES.map(entry => (
          <NotationEntry key={entry.pseudocode} {...entry} />
        ))}
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
