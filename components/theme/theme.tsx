import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSystemTextScale } from './text-scale';
import { palettes, type Palette } from './tokens';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
  textScale: number;
  /** Icons and marks grow with the text, up to `COMPACT_SCALE`. */
  iconScale: number;
}

/** The largest scale at which a title bar fits on one line of the narrowest phone. */
const COMPACT_SCALE = 1.5;

const scales = (textScale: number): Pick<Theme, 'textScale' | 'iconScale'> => ({
  textScale,
  iconScale: Math.min(textScale, COMPACT_SCALE),
});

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
  return (
    <ThemeContext value={{ scheme, colors: palettes[scheme], ...scales(textScale) }}>
      {children}
    </ThemeContext>
  );
}

/** Stops text from growing past `most`, in a bar or figure that would crowd out the page. */
export function TextLimit({
  most = COMPACT_SCALE,
  children,
}: {
  most?: number;
  children: ReactNode;
}): ReactNode {
  const theme = useTheme();
  const textScale = Math.min(useSystemTextScale(), most);
  return <ThemeContext value={{ ...theme, ...scales(textScale) }}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
