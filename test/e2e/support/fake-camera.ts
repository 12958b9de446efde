import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { findChromium } from '@/scripts/find-chromium';

const VIDEO_PATH = path.resolve('test-results', `camera-${process.pid}.mjpeg`);

/** Makes Chromium's camera play VIDEO_PATH, which it reads when a page opens the camera. */
export const FAKE_CAMERA_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO_PATH}`],
};

/** Writes a one-frame video of a QR code that holds `text`. */
export async function writeQrCodeVideo(text: string) {
  const frame = await sharp(await QRCode.toBuffer(text, { width: 480, margin: 10 }))
    .resize(640, 480, { fit: 'contain', background: 'white' })
    .jpeg()
    .toBuffer();
  await mkdir(path.dirname(VIDEO_PATH), { recursive: true });
  await writeFile(VIDEO_PATH, frame);
}
