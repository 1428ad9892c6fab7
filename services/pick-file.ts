import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { IncomingFile } from './incoming-file';

/** Null if the user cancels. Any type is offered, since chat apps pass JSON on as binary. */
export async function pickFile(): Promise<IncomingFile | null> {
  const { assets } = await getDocumentAsync();
  if (!assets) return null;
  const [{ name, uri }] = assets;
  const copy = new File(uri);
  return { name, size: copy.size, arrayBuffer: () => copy.arrayBuffer() };
}
