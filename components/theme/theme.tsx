import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSystemTextScale } from './text-scale';
import { palettes, type Palette } from './tokens';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
  textScale: number;
}

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: palettes.light,
  textScale: 1,
});

interface Props {
  preference: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: Props): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? system : preference;
  const textScale = useSystemTextScale();
  return (
    <ThemeContext value={{ scheme, colors: palettes[scheme], textScale }}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
