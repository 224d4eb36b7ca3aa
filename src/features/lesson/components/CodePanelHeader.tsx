import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { presentToast } from '@/components/ui/toastStore';
import { WINDOW_DOT_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { LessonView } from '@/features/preferences/preferencesStore';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { playSuccessHaptic } from '@/lib/haptics';
import { NotationGuide } from './NotationGuide';

async function copySource(source: string): Promise<void> {
  const isCopied = await setStringAsync(source).catch(() => false);
  if (!isCopied) return presentToast({ message: "Couldn't copy", icon: 'alert-circle' });
  playSuccessHaptic();
  presentToast({ message: 'Copied', icon: 'check' });
}

interface Props {
  lessonId: string;
  view: LessonView;
  source: string;
}

export function CodePanelHeader({ lessonId, view, source }: Props) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.header, { backgroundColor: colors.codeHeader }]}>
      {!isNarrow && (
        <View style={styles.dots}>
          {WINDOW_DOT_COLORS.map(backgroundColor => (
            <View key={backgroundColor} style={[styles.dot, { backgroundColor }]} />
          ))}
        </View>
      )}
      <Text variant="codeSmall" color="textMuted" numberOfLines={1} style={styles.fileName}>
        {view === 'algorithm' ? 'pseudocode' : `${lessonId.replaceAll('-', '_')}.py`}
      </Text>
      {view === 'algorithm' && <NotationGuide />}
      <Chip
        label="Copy"
        icon="copy"
        variant="muted"
        disabled={source.trim() === ''}
        onPress={() => copySource(source)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    paddingVertical: 2,
  },
  dots: { flexDirection: 'row', gap: 6, marginRight: 14 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  fileName: { flex: 1, marginRight: SPACING.xs },
});
