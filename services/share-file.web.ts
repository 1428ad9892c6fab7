import type { OutgoingFile } from './outgoing-file';

/** Safari reads the address only once the user has agreed to the download. */
const ADDRESS_LIFETIME_MS = 60_000;

/** Downloads the file. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFETIME_MS);
}
