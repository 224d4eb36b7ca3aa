import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

interface Props {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: Props) {
  return (
    <View>
      <Text role="heading" variant="smallStrong" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginLeft: SPACING.xs, marginBottom: SPACING.sm },
});
