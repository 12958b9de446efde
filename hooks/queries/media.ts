import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { RouteOutput } from '@/contract/routes';
import { uploadFile } from '@/lib/api/upload-file';
import { convertToJpeg } from '@/lib/pick-image';

export function useUploadImage(): UseMutationResult<RouteOutput<'uploadMedia'>, Error, ImagePickerAsset> {
  return useMutation({
    mutationKey: ['uploadMedia'],
    mutationFn: async (image) => uploadFile('uploadMedia', {}, await convertToJpeg(image), randomUUID()),
  });
}
