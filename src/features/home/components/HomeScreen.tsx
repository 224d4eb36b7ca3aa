import { useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useCatalog } from '@/features/catalog/catalogStore';
import { StudyPathList } from '@/features/paths/components/StudyPathList';
import { OfflineBanner } from '@/features/sync/components/OfflineBanner';
import { useStartSync } from '@/features/sync/hooks/useStartSync';
import { CategoryGrid } from './CategoryGrid';
import { ContinueRow } from './ContinueRow';
import { EmptyCatalog } from './EmptyCatalog';
import { HomeTopBar } from './HomeTopBar';
import { LastSyncedLine } from './LastSyncedLine';

export function HomeScreen() {
  const { colors } = useTheme();
  const { lessons } = useCatalog();
  const startSync = useStartSync();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  const refreshCatalog = async () => {
    setIsRefreshing(true);
    await startSync();
    setIsRefreshing(false);
  };

  return (
    <Screen>
      <HomeTopBar />
      <OfflineBanner />
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshCatalog}
            tintColor={colors.textMuted}
            colors={[colors.accentText]}
            progressBackgroundColor={colors.surface}
          />
        }
      >
        {lessons.length === 0 ? (
          <EmptyCatalog />
        ) : (
          <>
            <ContinueRow />
            <CategoryGrid />
            <StudyPathList />
          </>
        )}
        <LastSyncedLine />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 20,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
