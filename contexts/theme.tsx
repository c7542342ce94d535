import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Settings } from '../model/settings';
import { palettes, type Palette } from '../theme';

type ColorScheme = keyof typeof palettes;

const ColorSchemeContext = createContext<ColorScheme>('dark');

interface ThemeProviderProps {
  preference: Settings['theme'];
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  return (
    <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>
  );
}

export function useAppColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function usePalette(): Palette {
  return palettes[useAppColorScheme()];
}
