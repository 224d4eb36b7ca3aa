import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import {
  setPreference,
  usePreference,
  type ThemePreference,
} from '@/features/preferences/preferencesStore';

const SEGMENTS: Segment<ThemePreference>[] = [
  { value: 'system', label: 'System', icon: 'smartphone' },
  { value: 'light', label: 'Light', icon: 'sun' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];

export function ThemeSetting() {
  const theme = usePreference('theme');
  return (
    <SegmentedControl
      label="Theme"
      segments={SEGMENTS}
      value={theme}
      onChange={value => setPreference('theme', value)}
    />
  );
}
