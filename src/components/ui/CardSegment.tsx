import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a single card. */
export function CardSegment({ isFirst, isLast, children }: Props) {
  return (
    <Card style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>{children}</Card>
  );
}

const styles = StyleSheet.create({
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
