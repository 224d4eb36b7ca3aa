import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { IconName } from './Icon';

interface ToastContent {
  message: string;
  icon: IconName;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

/** Replaces the current toast and announces the message to screen readers. */
export function presentToast(toast: ToastContent): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
