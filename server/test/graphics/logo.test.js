import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_LOGO_BYTES } from '../../../common/graphic/draft.js';
import { normaliseLogo } from '../../src/graphics/normaliseLogo.js';

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } });
}

async function normaliseBytes(bytes) {
  return normaliseLogo((await bytes).toString('base64'));
}

async function getNormalisedSize(image) {
  const { width, height } = await normaliseBytes(image.toBuffer());
  return [width, height];
}

function padToLength(bytes, length) {
  return Buffer.concat([bytes], length);
}

test('a large logo is scaled to 400 pixels on its longer side', async () => {
  assert.deepEqual(await getNormalisedSize(createImage(1200, 300).png()), [400, 100]);
});

test('a small logo is not enlarged', async () => {
  assert.deepEqual(await getNormalisedSize(createImage(60, 90).jpeg()), [60, 90]);
});

test('a very thin logo keeps one pixel of height', async () => {
  assert.deepEqual(await getNormalisedSize(createImage(4000, 1).png()), [400, 1]);
});

test('EXIF rotation is applied', async () => {
  const rotatedImage = createImage(300, 100).withMetadata({ orientation: 6 }).jpeg();

  assert.deepEqual(await getNormalisedSize(rotatedImage), [100, 300]);
});

test('metadata is dropped', async () => {
  const image = createImage(50, 50).withExif({ IFD0: { Artist: 'A. Reporter' } });

  const { png } = await normaliseBytes(image.jpeg().toBuffer());

  assert.equal((await sharp(png).metadata()).exif, undefined);
});

test('a CMYK JPEG is converted to 8-bit sRGB', async () => {
  const { png } = await normaliseBytes(createImage(50, 50).toColourspace('cmyk').jpeg().toBuffer());

  const { space, depth } = await sharp(png).metadata();
  assert.deepEqual([space, depth], ['srgb', 'uchar']);
});

for (const format of ['gif', 'webp', 'tiff']) {
  test(`a ${format} file is refused as unsupported`, async () => {
    await assert.rejects(normaliseBytes(createImage(50, 50).toFormat(format).toBuffer()), {
      status: 422,
      code: 'logo_unsupported',
    });
  });
}

test('an SVG file is refused as unsupported', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  await assert.rejects(normaliseBytes(svg), { code: 'logo_unsupported' });
});

test('the byte limit is inclusive', async () => {
  const png = await createImage(50, 50).png().toBuffer();

  assert.equal((await normaliseBytes(padToLength(png, MAX_LOGO_BYTES))).width, 50);
  await assert.rejects(normaliseBytes(padToLength(png, MAX_LOGO_BYTES + 1)), {
    code: 'logo_too_large',
  });
});

test('a small file with too many pixels is refused', async () => {
  await assert.rejects(normaliseBytes(createImage(4097, 4096).png().toBuffer()), {
    code: 'logo_too_many_pixels',
  });
});

test('a truncated file is refused as unreadable', async () => {
  const png = await createImage(600, 600).png().toBuffer();

  await assert.rejects(normaliseBytes(png.subarray(0, png.length / 2)), {
    code: 'logo_unreadable',
  });
});
