import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MINUTES } from '@/contract/rules/time';
import { eraseUserImages } from '@/server/modules/media/images';
import { buildImageUpload, createImage, uploadImage } from '@/test/support/images';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

async function uploadAndDownload(bytes: Buffer) {
  const response = await fetch(await uploadImage(user, bytes));
  return sharp(await response.arrayBuffer());
}

async function sendUpload(bytes?: Buffer) {
  return (await user.send('uploadMedia', {}, await buildImageUpload(bytes))).body;
}

async function getStatus(url: string) {
  return (await fetch(url, { method: 'HEAD' })).status;
}

describe('an accepted image', () => {
  test('is rotated by its EXIF orientation', async () => {
    // Orientation 6 rotates clockwise, which moves the white left half to the top.
    const source = createImage(60, 80)
      .extend({ left: 60, background: 'white' })
      .withMetadata({ orientation: 6 });
    const image = await uploadAndDownload(await source.jpeg().toBuffer());
    expect(await image.metadata()).toMatchObject({ width: 80, height: 120 });
    const [topRightRed] = await image.extract({ left: 79, top: 0, width: 1, height: 1 }).raw().toBuffer();
    expect(topRightRed).toBeGreaterThan(240);
  });

  test('loses its GPS position and all other EXIF data', async () => {
    const source = await createImage()
      .withExif({ IFD0: { Make: 'Phone' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '10/1 46/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(source).metadata()).exif).toBeDefined();
    const image = await uploadAndDownload(source);
    expect((await image.metadata()).exif).toBeUndefined();
  });

  test('is scaled down to 1600 pixels', async () => {
    const image = await uploadAndDownload(await createImage(3200, 2400).jpeg().toBuffer());
    expect(await image.metadata()).toMatchObject({ width: 1600, height: 1200 });
  });

  test('keeps its transparency', async () => {
    const image = await uploadAndDownload(await createImage().ensureAlpha(0.5).png().toBuffer());
    expect((await image.metadata()).hasAlpha).toBe(true);
  });

  test('is served with a cache lifetime of a year', async () => {
    const { headers } = await fetch(await uploadImage(user), { method: 'HEAD' });
    expect(headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
  });

  test('has the same URL after a retry', async () => {
    const options = { ...(await buildImageUpload()), headers: { 'Idempotency-Key': 'upload' } };
    expect(await user.call('uploadMedia', {}, options)).toEqual(await user.call('uploadMedia', {}, options));
  });
});

describe('a refused upload', () => {
  test.each([
    ['text', 'This is not an image.'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
    ['an empty file', ''],
  ])('%s named photo.jpg', async (_description, content) => {
    expect(await sendUpload(Buffer.from(content))).toMatchObject({ status: 400, code: 'invalid_image' });
  });

  test('a truncated JPEG', async () => {
    const source = await createImage(1200, 800).jpeg().toBuffer();
    expect((await sendUpload(source.subarray(0, source.length / 2))).code).toBe('invalid_image');
  });

  test('more than 15 MB', async () => {
    expect(await sendUpload(Buffer.alloc(15_000_001))).toMatchObject({ status: 413, limitBytes: 15_000_000 });
  });

  test('more than 60 megapixels', async () => {
    const source = await createImage(10_000, 6001).jpeg({ optimizeCoding: false }).toBuffer();
    expect(await sendUpload(source)).toMatchObject({ status: 413, limitMegapixels: 60 });
  });

  test("a customer's 51st in a day", async () => {
    for (let index = 0; index < 50; index += 1) await uploadImage(user);
    expect(await sendUpload()).toMatchObject({ status: 429, retryAfterSeconds: 86_400 });
  });
});

describe('retention', () => {
  test("a customer's unused upload is deleted after a day", async () => {
    const url = await uploadImage(user);
    await server.advanceMinutes(DAY_MINUTES);
    await server.runSweeps();
    expect(await getStatus(url)).toBe(404);
  });

  test('an avatar is kept', async () => {
    const { avatarUrl } = await user.call('updateProfile', { avatarUrl: await uploadImage(user) });
    await server.advanceMinutes(DAY_MINUTES);
    await server.runSweeps();
    expect(await getStatus(avatarUrl)).toBe(200);
  });

  test("erasing a user's images keeps only those in the catalog", async () => {
    const admin = await server.createUser({ isAdmin: true });
    const [avatarUrl, imageUrl] = [await uploadImage(admin), await uploadImage(admin)];
    await admin.call('createProduct', { name: 'Gel', category: 'Làm sạch', priceVnd: 200_000, imageUrl });
    await server.database.runTransaction((tx) => eraseUserImages(tx, admin.id));
    expect([await getStatus(avatarUrl), await getStatus(imageUrl)]).toEqual([404, 200]);
  });
});
