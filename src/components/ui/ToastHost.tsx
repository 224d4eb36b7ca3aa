import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '@/constants/layout';
import { TRANSITION_DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { dismissToast, useToastStore } from './toastStore';

const DURATION_MS = 2500;
const DURATION_WITH_ACTION_MS = 6000;
/** A longer message takes the whole top bar, rather than covering part of its title. */
const MAX_COMPACT_MESSAGE_LENGTH = 14;

/** Shows toasts at the top, since Android's clipboard confirmation covers the bottom. */
export function ToastHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const runAction = () => {
    dismissToast();
    toast?.action?.onPress();
  };

  return (
    <View style={[styles.host, { top: insets.top + SPACING.sm }]}>
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
          exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
          style={[
            styles.toast,
            toast.message.length > MAX_COMPACT_MESSAGE_LENGTH && styles.fullWidth,
            !toast.action && styles.inert,
            { backgroundColor: colors.primary, boxShadow: `0 6px 16px ${colors.shadow}` },
          ]}
        >
          <Icon name={toast.icon} size={16} color="onPrimary" />
          <Text
            variant="smallStrong"
            color="onPrimary"
            style={[styles.message, toast.action && styles.leadingMessage]}
          >
            {toast.message}
          </Text>
          {toast.action && (
            <TextButton label={toast.action.label} color="accentOnPrimary" onPress={runAction} />
          )}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: 192,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
  fullWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  inert: { pointerEvents: 'none' },
  leadingMessage: { flexGrow: 1 },
  message: { flexShrink: 1, paddingVertical: SPACING.sm },
});
