import { getDocumentAsync } from 'expo-document-picker';

import type { PickFile } from './incoming-file';

export const pickFile: PickFile = async (read) => {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? read(file) : null;
};
