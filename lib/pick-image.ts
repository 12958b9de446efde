import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { MAX_IMAGE_SIDE } from '@/contract/routes/media';
import type { LocalFile } from './api/upload-file';

const JPEG_QUALITY = 0.9;

/** Asks for photo access, then opens the system's photo picker. */
export async function pickImage({
  cropsToSquare,
}: {
  cropsToSquare: boolean;
}): Promise<ImagePickerAsset | 'denied' | 'cancelled'> {
  const permission = await requestMediaLibraryPermissionsAsync();
  if (!permission.granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: cropsToSquare,
    aspect: [1, 1],
  });
  return assets?.[0] ?? 'cancelled';
}

/** The server reads no HEIC, and a full-size photo would be slow to upload. */
export async function convertToJpeg({ uri, width }: ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  if (width > MAX_IMAGE_SIDE) context.resize({ width: MAX_IMAGE_SIDE });
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: jpeg.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}
