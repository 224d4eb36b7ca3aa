import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/layout';
import { TRANSITION_DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/context/ThemeContext';
import { SheetPanel } from './SheetPanel';

interface Props {
  isOpen: boolean;
  /** Called for a press on the backdrop, a downward drag and Android's back action. */
  onClose: () => void;
  onShow?: () => void;
  children: ReactNode;
}

/** A modal bottom sheet that scrolls and stays above the keyboard. */
export function Sheet({ isOpen, onClose, onShow, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isOpen}
      onRequestClose={onClose}
      onShow={onShow}
      // iOS can lock up if a modal is presented while another is animating away.
      animationType="none"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
        >
          <Animated.View
            entering={FadeIn.duration(TRANSITION_DURATION_MS)}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          >
            <Pressable
              role="button"
              aria-label="Close sheet"
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
          <SheetPanel onClose={onClose}>{children}</SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
