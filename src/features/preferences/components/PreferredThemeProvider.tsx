import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS } from '@/constants/colors';
import { ThemeProvider } from '@/context/ThemeContext';
import { usePreference } from '../preferencesStore';

interface Props {
  children: ReactNode;
}

/** Applies the theme preference to components, navigators, system bars and the root view. */
export function PreferredThemeProvider({ children }: Props) {
  const preference = usePreference('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const { background } = COLORS[colorScheme];
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const barContentStyle = colorScheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <NavigationThemeProvider
        value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      >
        {children}
      </NavigationThemeProvider>
    </ThemeProvider>
  );
}
