import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

interface Props {
  children: ReactNode;
}

/** A raised bar at the bottom edge whose content clears the home indicator. */
export function BottomBar({ children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          boxShadow: `0 -1px 0 ${colors.border}, 0 0 12px -4px ${colors.shadow}`,
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
});
