import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { Text } from './Text';

interface Props {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, accessory, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
