import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSystemTextScale } from './text-scale';
import { palettes, type Palette } from './tokens';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
  textScale: number;
  /** Icons and marks grow with the text, as far as a title bar 320 wide has room for. */
  iconScale: number;
}

const MOST_ICON_SCALE = 1.5;

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: palettes.light,
  textScale: 1,
  iconScale: 1,
});

interface Props {
  preference: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: Props): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? system : preference;
  const textScale = useSystemTextScale();
  const iconScale = Math.min(textScale, MOST_ICON_SCALE);
  return (
    <ThemeContext value={{ scheme, colors: palettes[scheme], textScale, iconScale }}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
