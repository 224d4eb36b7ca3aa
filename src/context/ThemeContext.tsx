import { createContext, use, type ReactNode } from 'react';
import { COLORS, type ColorScheme, type Colors } from '@/constants/colors';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: COLORS.light },
  dark: { colorScheme: 'dark', colors: COLORS.dark },
};

const ThemeContext = createContext(THEMES.light);

interface Props {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: Props) {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
