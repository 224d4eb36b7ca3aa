import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  description?: string;
  action?: { label: string; icon?: IconName; disabled?: boolean; onPress: () => void };
}

/** Fills the free height of its parent and scrolls when that is too small. */
export function EmptyState({ icon, title, description, action }: Props) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <IconTile icon={icon} size={88} />
      <Text role="heading" variant="heading" style={[styles.text, styles.title]}>
        {title}
      </Text>
      {description !== undefined && (
        <Text variant="small" color="textMuted" style={styles.text}>
          {description}
        </Text>
      )}
      {action && (
        <Button
          label={action.label}
          icon={action.icon && <Icon name={action.icon} size={16} color="onPrimary" />}
          disabled={action.disabled}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  title: { maxWidth: 272, marginTop: SPACING.sm },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
