import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { exportsFolder } from './file-copies';
import type { OutgoingFile } from './outgoing-file';

/** Opens the share sheet. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
