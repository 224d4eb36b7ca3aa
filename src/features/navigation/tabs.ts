import type { IconName } from '@/components/ui/Icon';

export const TABS: readonly { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'search', label: 'Search', icon: 'search' },
  { routeName: 'bookmarks', label: 'Bookmarks', icon: 'bookmark' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
];
