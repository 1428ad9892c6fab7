import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickFile } from './incoming-file';

/** Any type is offered, since chat apps pass JSON on as binary. */
export const pickFile: PickFile = async (read) => {
  // iOS hands over a copy already. Android hands over the user's own file unless it is copied.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' });
  if (!assets) return null;
  const [{ name, uri }] = assets;
  const copy = new File(uri);
  try {
    return await read({ name, size: copy.size, arrayBuffer: () => copy.arrayBuffer() });
  } finally {
    copy.delete();
  }
};
