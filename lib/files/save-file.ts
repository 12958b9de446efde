import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { BinaryOutput } from '@/contract/schemas';
import { SHARED_FILES_DIRECTORY } from './cached-files';

/** Opens the share sheet, from which the file can be saved, sent or opened in another app. */
export async function saveFile(fileName: string, { bytes, contentType }: BinaryOutput): Promise<void> {
  // The receiving app may read a file after the sheet has closed, so it is deleted only by the next call.
  const directory = new Directory(Paths.cache, SHARED_FILES_DIRECTORY);
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, fileName);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: contentType, dialogTitle: fileName });
}
