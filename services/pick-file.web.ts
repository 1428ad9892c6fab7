import { getDocumentAsync } from 'expo-document-picker';

import type { IncomingFile } from './incoming-file';

/** Null if the user cancels. */
export async function pickFile(): Promise<IncomingFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0]?.file ?? null;
}
