import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { OfflineBanner } from '@/features/sync/components/OfflineBanner';
import { AboutCard } from './AboutCard';
import { ClearDataSetting } from './ClearDataSetting';
import { FontSizeSetting } from './FontSizeSetting';
import { SettingsGroup } from './SettingsGroup';
import { SyncSetting } from './SyncSetting';
import { ThemeSetting } from './ThemeSetting';

export function SettingsScreen() {
  return (
    <Screen>
      <TopBar>
        <ScreenTitle>Settings</ScreenTitle>
      </TopBar>
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        <SettingsGroup title="Theme">
          <ThemeSetting />
        </SettingsGroup>
        <SettingsGroup title="Code font size">
          <FontSizeSetting />
        </SettingsGroup>
        <SettingsGroup title="Lessons">
          <SyncSetting />
        </SettingsGroup>
        <SettingsGroup title="Privacy">
          <ClearDataSetting />
        </SettingsGroup>
        <SettingsGroup title="About">
          <AboutCard />
        </SettingsGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
});
