import sharp from 'sharp';

/** A sharp pipeline of one colour, to be finished with a format such as `.jpeg().toBuffer()`. */
export function createImage(width = 120, height = 80) {
  return sharp({ create: { width, height, channels: 3, background: 'steelblue' } });
}

/** The `SendOptions` that upload `bytes`, or a small JPEG. */
export async function buildImageUpload(bytes?: Uint8Array) {
  return { file: { name: 'photo.jpg', bytes: bytes ?? (await createImage().jpeg().toBuffer()) } };
}

export async function uploadImage(user, bytes?: Uint8Array): Promise<string> {
  return (await user.call('uploadMedia', {}, await buildImageUpload(bytes))).url;
}
