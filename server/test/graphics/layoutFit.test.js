import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CATEGORIES } from '../../../common/categories.js';
import { LAYOUTS } from '../../../common/graphic/draft.js';
import {
  buildClaim,
  buildCrowdedGraphicInput,
  buildGraphicInput,
} from '../../../common/graphic/fixtures.js';
import { ADVANCE_WIDTHS } from '../../../common/graphic/fontMetrics.js';
import { layOutGraphic } from '../../../common/graphic/layOutGraphic.js';
import { FONTS } from '../../../common/graphic/page.js';
import { checkLayouts } from '../../dev/graphics/checkLayouts.js';
import { findLayoutProblems } from '../../dev/graphics/findLayoutProblems.js';
import { fonts } from '../../src/graphics/fonts.js';
import { createSampleDatabase } from '../support/sampleDatabase.js';

const LOGO_SIZES = {
  wide: { width: 400, height: 1 },
  tall: { width: 1, height: 400 },
  largest: { width: 400, height: 260 },
};

function createText(overrides) {
  const position = { x: 100, y: 200, maxWidth: 400, anchor: 'start' };
  return { type: 'text', text: 'Travel', font: FONTS.regular, size: 30, ...position, ...overrides };
}

test('findLayoutProblems reports text that is wider than its box', () => {
  assert.deepEqual(findLayoutProblems([createText({ maxWidth: 40 })]), [
    '"Travel" lies outside its box',
  ]);
});

test('findLayoutProblems reports overlapping lines', () => {
  assert.deepEqual(findLayoutProblems([createText(), createText({ text: 'Office', y: 210 })]), [
    '"Travel" overlaps Office',
    '"Office" overlaps Travel',
  ]);
});

test('the generated metrics match the installed fonts', () => {
  for (const [fontName, font] of Object.entries(fonts)) {
    for (const [firstCodePoint, ...widths] of ADVANCE_WIDTHS[fontName]) {
      const expectedWidths = widths.map((_width, index) => {
        const { advanceWidth } = font.glyphForCodePoint(firstCodePoint + index);
        return Math.ceil((advanceWidth * 1000) / font.unitsPerEm);
      });
      assert.deepEqual(widths, expectedWidths, 'Run "npm run generate-font-metrics" in server/.');
    }
  }
});

for (const layout of LAYOUTS) {
  for (const [logoShape, logoSize] of Object.entries(LOGO_SIZES)) {
    test(`the most crowded ${layout} fits beside the ${logoShape} logo`, () => {
      const input = buildCrowdedGraphicInput({ draft: { layout }, logoSize });

      assert.deepEqual(findLayoutProblems(layOutGraphic(input)), []);
    });
  }
}

test('any selection of options, and any claim text, fits', () => {
  const claimFields = fc.record({
    description: fc.oneof(
      fc.lorem({ maxCount: 120 }),
      fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }),
      fc.string({ maxLength: 300, size: 'max' }),
    ),
    amountPence: fc.integer({ min: -99_999_999, max: 99_999_999 }),
  });
  const options = fc.record({
    draft: fc.record({
      layout: fc.constantFrom(...LAYOUTS),
      categories: fc.subarray(CATEGORIES),
    }),
    details: fc.record({ portrait: fc.boolean(), party: fc.boolean(), source: fc.boolean() }),
    logoSize: fc.constantFrom(null, ...Object.values(LOGO_SIZES)),
    claims: fc
      .array(claimFields, { maxLength: 5 })
      .map((list) => list.map((fields, index) => buildClaim(index, fields))),
  });

  fc.assert(
    fc.property(options, (overrides) => {
      assert.deepEqual(findLayoutProblems(layOutGraphic(buildGraphicInput(overrides))), []);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('every member and year of the sample release fits', async (context) => {
  const { database, drop } = await createSampleDatabase();
  context.after(drop);

  const { graphicCount, problems } = await checkLayouts(database, {
    logoSizes: [LOGO_SIZES.largest],
  });

  assert.deepEqual(problems, []);
  assert.ok(graphicCount > 650 * LAYOUTS.length, `graphicCount=${graphicCount}`);
});
