import sharp from 'sharp';
import { ApiError } from '@/contract/api-error';
import { LIMITS } from '@/contract/limits';
import { MAX_IMAGE_SIDE } from '@/contract/routes/media';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const QUALITY = 82;

export interface EncodedImage {
  bytes: Buffer;
  contentType: string;
}

function throwInvalidImage(): never {
  throw new ApiError('invalid_image');
}

/** Checks the content of `source` and re-encodes it upright, scaled down and without metadata. */
export async function encodeImage(source: Buffer): Promise<EncodedImage> {
  if (source.length === 0) throwInvalidImage();
  // Only the header is read here, so an oversized image is refused before it is decoded.
  const header = await sharp(source, { limitInputPixels: false }).metadata().catch(throwInvalidImage);
  if (!ACCEPTED_FORMATS.includes(header.format)) throwInvalidImage();
  if (header.width * header.height > LIMITS.imagePixels) {
    throw new ApiError('too_many_pixels', { limitMegapixels: LIMITS.imagePixels / 1_000_000 });
  }

  const format = header.hasAlpha ? 'webp' : 'jpeg';
  // Some phone cameras write JPEGs that decode with warnings, which sharp refuses by default.
  const bytes = await sharp(source, { failOn: 'error' })
    .autoOrient()
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toFormat(format, { quality: QUALITY })
    .toBuffer()
    .catch(throwInvalidImage);
  return { bytes, contentType: `image/${format}` };
}
