import { getContrastRatio } from '../colours.js';
import { getAltText } from './altText.js';
import { LAYOUTS } from './draft.js';
import { buildCategories, buildClaim, buildGraphicInput } from './fixtures.js';
import { layOutGraphic } from './layOutGraphic.js';
import { CONTENT_WIDTH, PAGE_MARGIN, PAGE_WIDTH } from './page.js';
import { THEMES } from './themes.js';

const layOut = (overrides) => layOutGraphic(buildGraphicInput(overrides));
const getLines = (overrides) => layOut(overrides).flatMap(({ text }) => text ?? []);
const getText = (overrides) => getLines(overrides).join('\n');
const getImageNames = (overrides) => layOut(overrides).flatMap(({ name }) => name ?? []);
const getBarWidths = (overrides) =>
  layOut(overrides)
    .filter(({ type, fill }) => type === 'rect' && fill === THEMES.paper.bar)
    .map(({ width }) => width);

const NO_DETAILS = { portrait: false, constituency: false, party: false, source: false };
const CLAIM_LIST = { layout: 'claim_list' };
const FORMER_MEMBER = {
  isCurrentMember: false,
  currentSeat: null,
  servicePeriods: [{ fromDate: '2015-05-07', toDate: '2025-10-14' }],
  periods: [{ fromDate: '2025-04-01', toDate: '2025-10-14' }],
  isPartYear: true,
  leftDuringYear: true,
};

describe.each(LAYOUTS)('%s with every detail switched off', (layout) => {
  const options = { draft: { layout }, details: NO_DETAILS };

  test('keeps the total, its context and the source', () => {
    expect(getLines(options)).toEqual(
      expect.arrayContaining([
        '£350,000.00',
        'Includes staff pay. This is not the MP’s salary.',
        'Figures should be read in context',
        'Source: Independent Parliamentary Standards Authority (IPSA), November 2026',
      ]),
    );
  });

  test('keeps the context of a member who left during the year', () => {
    expect(getLines({ ...options, profile: FORMER_MEMBER })).toEqual(
      expect.arrayContaining([
        'MP from 7 May 2015 to 14 Oct 2025',
        'Part year: 1 Apr 2025 to 14 Oct 2025',
        'Includes costs of closing the office after leaving',
      ]),
    );
  });

  test('says when the data is the sample', () => {
    expect(getText({ ...options, config: { isSampleData: true } })).toMatch(/Sample data/);
  });
});

test.each([
  ['constituency', 'MP for Eastmere North'],
  ['party', 'Harbour Party'],
  ['source', 'theipsa.org.uk/mp-staffing-business-costs/your-mp/imogen-thackeray/9001'],
])('the %s switch controls its line', (detail, line) => {
  expect(getLines()).toContain(line);
  expect(getLines({ details: { [detail]: false } })).not.toContain(line);
});

test('a former member is not called the MP for the seat', () => {
  expect(getLines({ profile: FORMER_MEMBER })).toContain('Former MP for Eastmere North');
});

test.each([
  [{ constituency: 'Westmere', party: 'Harbour Party' }, 'MP for Eastmere North in 2025-26'],
  [{ constituency: 'Eastmere North', party: 'Lantern Party' }, 'Harbour Party in 2025-26'],
])('a member who now sits as %j has the line "%s"', (currentSeat, line) => {
  expect(getLines({ profile: { currentSeat } })).toContain(line);
});

describe('portraits', () => {
  const profile = { portraitUrl: '/portrait' };

  test('a portrait is credited', () => {
    expect(getImageNames({ profile })).toEqual(['portrait']);
    expect(getText({ profile })).toMatch(/Portrait: © UK Parliament/);
  });

  test('graphicPortraitsEnabled=false removes the portrait and its credit', () => {
    const options = { profile, config: { graphicPortraitsEnabled: false } };

    expect(getImageNames(options)).toEqual([]);
    expect(getText(options)).not.toMatch(/Portrait/);
  });

  test('initials replace a missing portrait', () => {
    expect(getLines()).toContain('IT');
  });

  test('the party colour is hidden with the party', () => {
    const hasPartyColour = (overrides) => layOut(overrides).some(({ fill }) => fill === '#2A6F97');

    expect(hasPartyColour()).toBe(true);
    expect(hasPartyColour({ details: { party: false } })).toBe(false);
  });
});

describe('categories', () => {
  test('a selection says that it is one, and keeps the full total', () => {
    const lines = getLines({ draft: { categories: ['travel', 'office'] } });

    expect(lines).toEqual(expect.arrayContaining(['2 of 5 categories shown', '£350,000.00']));
    expect(lines).not.toContain('Staffing');
  });

  test('a bar is its share of the full total, not of the selection', () => {
    expect(getBarWidths({ draft: { categories: ['travel'] } })).toEqual([CONTENT_WIDTH * 0.1]);
  });

  test('zero, no budget and not published read differently', () => {
    const [zero, unbudgeted, unpublished] = buildCategories({
      other: 0,
      accommodation: 0,
      travel: null,
    });
    const categories = [zero, { ...unbudgeted, budgetState: 'none' }, unpublished];

    expect(getText({ profile: { categories } })).toContain(
      'Other\n£0.00\nAccommodation\nNo budget\nTravel\nNot published',
    );
  });

  test('spending without a budget shows its amount', () => {
    const categories = [{ category: 'accommodation', amountPence: 15_000, budgetState: 'none' }];

    expect(getLines({ profile: { categories } })).toContain('£150.00');
  });

  test('a negative amount has no bar, and no bar exceeds its track', () => {
    const categories = buildCategories({ staffing: 1200, office: -200 });

    expect(getBarWidths({ profile: { categories, totalPence: 1000 } })).toEqual([CONTENT_WIDTH]);
  });

  test('a zero total has no shares', () => {
    const categories = buildCategories({ staffing: 200, office: -200 });

    expect(getText({ profile: { categories, totalPence: 0 } })).not.toMatch(/of total/);
  });
});

describe('claims', () => {
  test('the list says how many claims it selects from', () => {
    expect(getLines({ draft: CLAIM_LIST, claims: [buildClaim(1)] })).toContain(
      '1 selected claim of 63 itemised',
    );
  });

  test('a refused claim shows its status and the amount claimed', () => {
    const refusal = { status: 'Not Paid', amountPence: 0, claimedPence: 900, notPaidPence: 900 };

    expect(getText({ draft: CLAIM_LIST, claims: [buildClaim(1, refusal)] })).toContain(
      '£0.00\nNot paid\n£9.00 claimed',
    );
  });

  test('the order of selection does not change the graphic', () => {
    const claims = [buildClaim(1), buildClaim(2, { date: buildClaim(1).date }), buildClaim(3)];

    expect(layOut({ draft: CLAIM_LIST, claims: [...claims].reverse() })).toEqual(
      layOut({ draft: CLAIM_LIST, claims }),
    );
  });
});

test('a logo keeps its proportions and ends at the right margin', () => {
  const logo = layOut({ logoSize: { width: 400, height: 100 } }).find(({ name }) => name);

  expect(logo.width / logo.height).toBeCloseTo(4);
  expect(logo.x + logo.width).toBeCloseTo(PAGE_WIDTH - PAGE_MARGIN);
});

test.each(Object.entries(THEMES))('text in the %s theme has a contrast of 4.5', (_name, theme) => {
  expect(getContrastRatio(theme.secondaryText, theme.background)).toBeGreaterThanOrEqual(4.5);
  expect(getContrastRatio(theme.text, theme.surface)).toBeGreaterThanOrEqual(4.5);
});

test('alt text carries the figures and their context', () => {
  const input = buildGraphicInput({ draft: { categories: ['travel'] }, profile: FORMER_MEMBER });

  expect(getAltText(input)).toBe(
    'Bar chart for Imogen Thackeray, Former MP for Eastmere North, Harbour Party, MP from 7 May 2015 ' +
      'to 14 Oct 2025. Staffing and business costs, 2025-26: £350,000.00. Part year: 1 Apr 2025 ' +
      'to 14 Oct 2025. Includes costs of closing the office after leaving. Includes staff pay. ' +
      'This is not the MP’s salary. Typical full year for an MP (median): £310,000. Travel: ' +
      '£35,000.00 (10% of total). 1 of 5 categories shown. Source: Independent Parliamentary ' +
      'Standards Authority (IPSA), November 2026. Figures should be read in context.',
  );
});
