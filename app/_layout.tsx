import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/app-providers';
import { AppStack } from '@/components/shell/app-stack';
import { deviceStore } from '@/services/device-store';

export default function RootLayout(): ReactNode {
  return (
    <AppProviders store={deviceStore} now={Date.now} newId={randomUUID}>
      <AppStack />
    </AppProviders>
  );
}
