import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import PDFParser from 'pdf2json';
import sharp from 'sharp';
import { buildClaim, buildGraphicInput } from '../../../common/graphic/fixtures.js';
import { layOutGraphic } from '../../../common/graphic/layOutGraphic.js';
import { createRenderer } from '../../src/graphics/createRenderer.js';

const TEST_TIMEOUT_MS = 120_000;
const renderer = createRenderer({ threadCount: 1, timeoutMs: TEST_TIMEOUT_MS });
after(() => renderer.close());

function buildRenderInput({ images = {}, ...overrides } = {}) {
  return { ...buildGraphicInput(overrides), altText: 'A bar chart.', images };
}

function createSolidImage(background, format) {
  return sharp({ create: { width: 100, height: 100, channels: 4, background } })
    .toFormat(format)
    .toBuffer();
}

/** Returns [red, green, blue] at a position in page units. */
async function readPixel(png, x, y) {
  const area = { left: Math.round(x * 2), top: Math.round(y * 2), width: 1, height: 1 };
  return [...(await sharp(png).extract(area).raw().toBuffer())];
}

function findImage(input, name) {
  return layOutGraphic(input).find((primitive) => primitive.name === name);
}

async function readPdf(input) {
  const pdf = await renderer.render(input, 'pdf');
  const parser = new PDFParser(null, true);
  const parsed = once(parser, 'pdfParser_dataReady');
  parser.parseBuffer(pdf, 0);
  const [{ Pages: pages }] = await parsed;
  return {
    source: pdf.toString('latin1'),
    text: parser.getRawTextContent(),
    pageCount: pages.length,
  };
}

test('a PNG is opaque and 2160x2700 pixels', async () => {
  const metadata = await sharp(await renderer.render(buildRenderInput(), 'png')).metadata();

  assert.deepEqual(
    [metadata.format, metadata.width, metadata.height, metadata.hasAlpha],
    ['png', 2160, 2700, false],
  );
});

test('a PNG has text where the layout puts the total', async () => {
  const input = buildRenderInput();
  const total = layOutGraphic(input).find(({ text }) => text === '£350,000.00');
  const png = await renderer.render(input, 'png');

  const area = { left: total.x * 2, top: Math.round(total.y * 2) - 100, width: 800, height: 100 };
  const pixels = await sharp(png).extract(area).extractChannel('red').raw().toBuffer();
  const inkRatio = pixels.filter((red) => red === 0x14).length / pixels.length;
  assert.ok(inkRatio > 0.3 && inkRatio < 0.7, `inkRatio=${inkRatio}`);
});

test('a render leaves nothing behind for the next one on its thread', async () => {
  const images = { portrait: await createSolidImage('red', 'jpeg') };
  const firstPng = await renderer.render(buildRenderInput(), 'png');

  await renderer.render(
    buildRenderInput({ draft: { theme: 'slate' }, profile: { portraitUrl: '/portrait' }, images }),
    'png',
  );

  assert.ok(firstPng.equals(await renderer.render(buildRenderInput(), 'png')));
});

test('a portrait is clipped to a circle', async () => {
  const images = { portrait: await createSolidImage('black', 'jpeg') };
  const input = buildRenderInput({ profile: { portraitUrl: '/portrait' }, images });
  const { x, y, radius } = findImage(input, 'portrait');

  const png = await renderer.render(input, 'png');

  assert.deepEqual(await readPixel(png, x + radius, y + radius), [0, 0, 0]);
  assert.deepEqual(await readPixel(png, x + 2, y + 2), [255, 255, 255]);
});

test('the theme shows through a translucent logo', async () => {
  const images = { logo: await createSolidImage('#00000080', 'png') };
  const input = buildRenderInput({ logoSize: { width: 100, height: 100 }, images });
  const { x, y } = findImage(input, 'logo');

  const png = await renderer.render(input, 'png');

  assert.deepEqual(await readPixel(png, x + 50, y + 50), [127, 127, 127]);
});

test('a PDF has one page, four embedded fonts and no raster image of its text', async () => {
  const { source, pageCount } = await readPdf(buildRenderInput());

  assert.equal(pageCount, 1);
  assert.equal(source.match(/\/FontFile2/g).length, 4);
  assert.doesNotMatch(source, /Helvetica|\/Subtype \/Image/);
});

test('every line of the layout can be selected in the PDF', async () => {
  const input = buildRenderInput({
    draft: { layout: 'claim_list' },
    profile: { name: 'Siôn Glyndŵr' },
    claims: [buildClaim(1, { description: 'Shelves 2x4 -> <office> & (hall) \\ 50%' })],
  });

  const { text } = await readPdf(input);

  const lines = layOutGraphic(input).filter(({ type }) => type === 'text');
  assert.deepEqual(
    lines.filter((line) => !text.includes(line.text)),
    [],
  );
});

test('a render beyond the queue limit is refused, and the others finish', async (context) => {
  const smallRenderer = createRenderer({
    threadCount: 1,
    maxQueueLength: 1,
    maxWaitMs: TEST_TIMEOUT_MS,
    timeoutMs: TEST_TIMEOUT_MS,
  });
  context.after(() => smallRenderer.close());

  const results = await Promise.allSettled(
    [1, 2, 3].map(() => smallRenderer.render(buildRenderInput(), 'pdf')),
  );

  assert.deepEqual(
    results.map(({ status, reason }) => reason?.code ?? status),
    ['fulfilled', 'fulfilled', 'renderer_busy'],
  );
});

test('a render that waited beyond maxWaitMs is refused without running', async (context) => {
  const options = { threadCount: 1, maxWaitMs: 1000, timeoutMs: TEST_TIMEOUT_MS };
  const busyRenderer = createRenderer(options);
  context.after(() => busyRenderer.close());
  const clock = context.mock.method(performance, 'now', () => 0);
  const runningRender = busyRenderer.render(buildRenderInput(), 'pdf');
  const waitingRender = busyRenderer.render(buildRenderInput(), 'pdf');
  await setImmediate();

  clock.mock.mockImplementation(() => 1001);

  await assert.rejects(waitingRender, { code: 'renderer_busy' });
  assert.match((await runningRender).toString('latin1'), /^%PDF/);
});

test('a render that exceeds timeoutMs is rejected, and does not block the next', async (context) => {
  const shortTimeoutRenderer = createRenderer({ threadCount: 1, timeoutMs: 1 });
  context.after(() => shortTimeoutRenderer.close());
  const expectedError = { status: 503, code: 'render_timeout' };

  await assert.rejects(shortTimeoutRenderer.render(buildRenderInput(), 'png'), expectedError);
  await assert.rejects(shortTimeoutRenderer.render(buildRenderInput(), 'png'), expectedError);
});

test('the renderer keeps working after a failed render', async () => {
  const images = { portrait: Buffer.from('not an image') };
  const brokenInput = buildRenderInput({ profile: { portraitUrl: '/portrait' }, images });
  await assert.rejects(renderer.render(brokenInput, 'png'));

  const png = await renderer.render(buildRenderInput({ draft: { theme: 'slate' } }), 'png');

  assert.deepEqual(await readPixel(png, 1070, 1340), [0x1f, 0x26, 0x30]);
});
