import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import fc from 'fast-check';
import { ReleaseError } from '../../src/releases/ReleaseError.js';
import { createReleaseFiles, PATHS } from './support/release.js';
import { useReleaseDatabase } from './support/releaseDatabase.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 15);

const { importFiles, importFixture } = useReleaseDatabase({ isEmptiedBeforeEach: false });

const HOSTILE_TEXTS = [
  ...['', '\0', '"', ',', ';', '\t', '\n', '\r', '\\', '\\.', '\n\\.\n', '$1', "'", '\uFEFF', '£'],
  ...['null', '[]', '{}', '-1', '0', '1e309', '2147483648', '9'.repeat(400), '9999999.99'],
  ...['\\u0000', '\\ud800', '0000-00-00', '9999-12-31', '__proto__', 'x'.repeat(10_000)],
];

const editArbitrary = fc.record({
  position: fc.noBias(fc.nat()),
  replacement: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...HOSTILE_TEXTS).map((text) => Buffer.from(text)) },
    fc.uint8Array({ maxLength: 4 }),
  ),
  isTruncation: fc.noBias(fc.nat(9)).map((number) => number === 0),
});

/** Replaces one value, or one run of punctuation, per edit, so that most of the file stays valid. */
function applyEdits(text, edits) {
  let tokens = text.split(/([",:\n[\]{}]+)/).map((token) => Buffer.from(token));
  for (const { position, replacement, isTruncation } of edits) {
    const index = position % tokens.length;
    tokens[index] = replacement;
    if (isTruncation) tokens = tokens.slice(0, index + 1);
  }
  return Buffer.concat(tokens);
}

describe('a corrupted file loads, or is refused with its location', () => {
  before(() => importFixture());

  for (const [name, path] of Object.entries(PATHS)) {
    it(name, async () => {
      const validText = createReleaseFiles()[path];
      const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 2 });
      const property = fc.asyncProperty(editsArbitrary, async (edits) => {
        const files = { [path]: applyEdits(validText, edits) };
        await importFiles(files, { isDryRun: true, allowShrink: true }).catch((error) => {
          assert.ok(error instanceof ReleaseError && error.path, error);
        });
      });
      await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
    });
  }
});
