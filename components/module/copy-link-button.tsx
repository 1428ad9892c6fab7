import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { toast } from '@/components/ui/toast';
import { shellText } from '@/lib/content/shell';

/** Copies the link to a state: a web address in a browser, `fanlijing://` on a phone. */
export function CopyLinkButton({
  path,
  query,
}: {
  path: string;
  query: Record<string, string>;
}): ReactNode {
  async function copy(): Promise<void> {
    const copied = await setStringAsync(`${createURL(path)}?${new URLSearchParams(query)}`);
    toast(copied ? shellText.linkCopied : shellText.copyFailed);
  }
  return <Button icon={Link} label={shellText.copyLink} testID="copy-link" onPress={copy} />;
}
