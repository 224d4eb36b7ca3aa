import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { SYNC_FAILURE_TEXTS } from '../syncFailure';
import { useSyncStore } from '../syncStore';

export function OfflineBanner() {
  const failureCause = useSyncStore(state => state.failureCause);
  if (!failureCause) return null;
  const { icon, banner } = SYNC_FAILURE_TEXTS[failureCause];
  return <Banner tone="warning" icon={icon} message={banner} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
});
