import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { TAB_LIST_ROLE } from '@/components/ui/tabListRole';
import { Text } from '@/components/ui/Text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/lib/haptics';
import { TABS } from '../tabs';

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { colors } = useTheme();
  const activeRoute = state.routes[state.index];

  const selectTab = (routeName: string) => {
    playSelectionHaptic();
    if (routeName !== activeRoute?.name) navigation.navigate(routeName);
    // `useScrollToTop` listens for this event on the active tab.
    else navigation.emit({ type: 'tabPress', target: activeRoute.key, canPreventDefault: true });
  };

  return (
    <BottomBar>
      <View accessibilityRole={TAB_LIST_ROLE} style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isActive = routeName === activeRoute?.name;
          return (
            <ScalePressable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => selectTab(routeName)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.tile,
                  { backgroundColor: isActive ? colors.primary : colors.surface },
                ]}
              >
                <Icon name={icon} color={isActive ? 'onPrimary' : 'textMuted'} />
              </View>
              <Text
                variant="captionStrong"
                color={isActive ? 'text' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {label}
              </Text>
            </ScalePressable>
          );
        })}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.sm,
  },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
  tile: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
