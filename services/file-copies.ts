import { Directory, Paths } from 'expo-file-system';

/** An export waits here, since on Android the chosen app may read it after the sheet has closed. */
export const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

/** Where the picker copies to on Android. A copy stays only if the app closes while reading it. */
const pickedFolder = (): Directory => new Directory(Paths.cache, 'DocumentPicker');

/** Deletes the app's own copies of the files that were exported or picked. */
export function deleteFileCopies(): void {
  for (const folder of [exportsFolder(), pickedFolder()]) if (folder.exists) folder.delete();
}
