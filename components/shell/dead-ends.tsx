import { router, type ErrorBoundaryProps } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { Message } from '@/components/ui/message';
import { shellText } from '@/lib/content/shell';

const goHome = (): void => router.dismissTo('/');

function DeadEnd(props: ComponentProps<typeof Message>): ReactNode {
  return (
    <ScrollView role="main" contentContainerStyle={{ flexGrow: 1 }}>
      <Message {...props} />
    </ScrollView>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <DeadEnd icon={SearchX} title={shellText.notFound} hint={shellText.notFoundHint}>
      <Button kind="primary" label={shellText.home} onPress={goHome} />
    </DeadEnd>
  );
}

/** Stands in for one screen that has thrown. The navigator around it keeps working. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <DeadEnd icon={TriangleAlert} title={shellText.crashed} hint={shellText.crashedHint}>
      <Button kind="outline" label={shellText.home} onPress={goHome} />
      <Button kind="primary" label={shellText.retry} onPress={retry} />
    </DeadEnd>
  );
}
