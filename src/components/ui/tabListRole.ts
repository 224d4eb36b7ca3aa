import { Platform, type AccessibilityRole } from 'react-native';

/** VoiceOver announces tabs only inside a `tabbar`, a role that Android rejects. */
export const TAB_LIST_ROLE: AccessibilityRole = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
