import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { OutgoingFile } from './outgoing-file';

/** Opens the share sheet. The file stays in the cache, where the chosen app may read it later. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
