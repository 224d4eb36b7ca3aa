import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { Text } from './Text';

interface Props {
  children: string;
}

export function ScreenTitle({ children }: Props) {
  return (
    <Text
      role="heading"
      variant="display"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={styles.title}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
