import type { ComponentProps, ReactNode } from 'react';

import { DeviceProvider } from '@/components/providers/device';
import { SettingsProvider, useSettings } from '@/components/providers/settings';
import { ThemeProvider } from '@/components/theme/theme';

export function AppProviders({
  children,
  ...device
}: ComponentProps<typeof DeviceProvider>): ReactNode {
  return (
    <DeviceProvider {...device}>
      <SettingsProvider>
        <ChosenTheme>{children}</ChosenTheme>
      </SettingsProvider>
    </DeviceProvider>
  );
}

function ChosenTheme({ children }: { children: ReactNode }): ReactNode {
  return <ThemeProvider preference={useSettings().settings.theme}>{children}</ThemeProvider>;
}
