import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export const SHARED_FILES_DIRECTORY = 'shared-files';

/** Where expo-document-picker, expo-image-picker and expo-image-manipulator copy the user's files. */
const PICKER_DIRECTORIES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Deletes the exports, picked files and downloaded images in the app's cache. */
export async function deleteCachedFiles(): Promise<void> {
  for (const name of [SHARED_FILES_DIRECTORY, ...PICKER_DIRECTORIES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Image.clearDiskCache();
}
