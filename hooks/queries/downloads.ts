import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RouteInput } from '@/contract/routes';
import { downloadFile, type FileRouteName } from '@/lib/api/download-file';
import { saveFile } from '@/lib/files/save-file';

/** Downloads a route's file and hands it to the user as `fileName`. */
export function useFileDownload<Name extends FileRouteName>(
  name: Name,
  fileName: string,
): UseMutationResult<void, Error, RouteInput<Name>> {
  return useMutation({
    mutationKey: [name],
    mutationFn: async (input) => saveFile(fileName, await downloadFile<FileRouteName>(name, input)),
  });
}
