import type { ComponentProps, ReactNode } from 'react';

import { ServicesProvider } from '@/components/providers/device';
import { SettingsProvider, useSettings } from '@/components/providers/settings';
import { ThemeProvider } from '@/components/theme/theme';

export function AppProviders({
  children,
  ...device
}: ComponentProps<typeof ServicesProvider>): ReactNode {
  return (
    <ServicesProvider {...device}>
      <SettingsProvider>
        <ChosenTheme>{children}</ChosenTheme>
      </SettingsProvider>
    </ServicesProvider>
  );
}

function ChosenTheme({ children }: { children: ReactNode }): ReactNode {
  return <ThemeProvider preference={useSettings().settings.theme}>{children}</ThemeProvider>;
}
