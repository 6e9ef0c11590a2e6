import {
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferences } from '../store/preferences';
import { deriveBrandColors, type BrandColors } from './brand';
import { darkPalette, lightPalette, type Palette } from './palettes';

export type ThemeColors = Palette & BrandColors;
export type ColorName = keyof ThemeColors;

export interface Theme {
  isDark: boolean;
  brandColor: string | null;
  colors: ThemeColors;
}

function createTheme(brandColor: string | null, isDark: boolean): Theme {
  const palette = isDark ? darkPalette : lightPalette;
  return {
    isDark,
    brandColor,
    colors: { ...palette, ...deriveBrandColors(brandColor, palette, isDark) },
  };
}

const ThemeContext = createContext(createTheme(null, false));

export interface ThemeProviderProps {
  brandColor: string | null;
  /** Overrides the teacher's preference for this subtree. */
  mode?: 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({
  brandColor,
  mode,
  children,
}: ThemeProviderProps): ReactElement {
  const systemMode = useColorScheme();
  const preferredMode = usePreferences(state => state.themeMode);
  const isDark =
    (mode ?? (preferredMode === 'system' ? systemMode : preferredMode)) ===
    'dark';
  const theme = useMemo(
    () => createTheme(brandColor, isDark),
    [brandColor, isDark],
  );
  return (
    <ThemeContext.Provider value={theme}>{children}</ThemeContext.Provider>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that builds the styles once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const cache = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles =
      cache.get(theme) ?? StyleSheet.create(buildStyles(theme.colors));
    cache.set(theme, styles);
    return styles;
  };
}
