import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useSyncStore } from '../syncStore';

export function OfflineBanner() {
  const hasSyncFailed = useSyncStore(state => state.lastError !== null);
  if (!hasSyncFailed) return null;
  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      message="Offline — showing saved lessons."
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
});
