import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createClaim, createClaimPage, createClaimSummary } from '../../../test/claimFactories';
import { createCategoryTotal, createMemberSummary, createProfile } from '../../../test/factories';
import { failWithStatus } from '../../../test/fakeApiClient';
import { renderScreen } from '../../../test/renderScreen';
import { TAB_ROLE } from '../../components/Touchable';
import { CategoryScreen } from './CategoryScreen';

const NOT_ITEMISED = 'Itemised claims not published for this category';
const NO_ITEMISED_CLAIMS = { itemisedClaimCount: 0, itemisedClaimsPence: 0, costTypes: [] };
const RENT = { category: 'office', costType: 'Rent', qualifier: null, amountPence: 900_000 };
const IN_PROGRESS = {
  profile: { hasAnnualTotals: false, annualTotalsDueDate: '2027-11-15', totalPence: null },
  office: { amountPence: null, nationalRank: null },
};

function renderCategory({ profile, office, summary, routes } = {}) {
  const categories = [createCategoryTotal('office', { rankedMemberCount: 651, ...office })];
  return renderScreen(CategoryScreen, {
    params: { memberId: 7, category: 'office' },
    routes: {
      'GET /members/7': createProfile({ categories, ...profile }),
      'GET /members/7/claim-summary': createClaimSummary(summary),
      'GET /members/7/claims': createClaimPage([createClaim()]),
      ...routes,
    },
  });
}

async function press(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

describe('the annual total', () => {
  test.each([
    ['67% of the £30,000 budget · Standard budget', {}],
    ['12th of 651', {}],
    ['Typical full year £18,000', {}],
    ['No fixed budget', { budgetState: 'uncapped', budgetPence: null, budgetReason: null }],
    ['Budget £30,000 · Standard budget', { amountPence: -248_881 }],
    [/548 MPs had £0\.00/, { amountPence: 0, tieCount: 548 }],
    ['No budget', { amountPence: null, budgetState: 'none' }],
    ['Not published', { amountPence: null, budgetState: 'not_published' }],
  ])('reads %s', async (expectedText, office) => {
    renderCategory({ office });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('of a part year is dated', async () => {
    const periods = [{ fromDate: '2025-12-04', toDate: '2026-03-31' }];
    renderCategory({ profile: { isPartYear: true, periods } });

    expect(await screen.findByText('Part year: 4 Dec 2025 to 31 Mar 2026')).toBeOnTheScreen();
  });

  test('of a former member is not said to include closing costs', async () => {
    renderCategory({ profile: { leftDuringYear: true } });

    expect(await screen.findByText('Costs can continue after an MP leaves')).toBeOnTheScreen();
  });

  test('of a year in progress has a due date', async () => {
    renderCategory(IN_PROGRESS);

    expect(await screen.findByText(/expected in November 2027/)).toBeOnTheScreen();
  });

  test('of a non-member is shown unranked', async () => {
    renderCategory({ profile: { isMember: false }, office: { nationalRank: null } });

    expect(await screen.findByText('Not a member in this year')).toBeOnTheScreen();
    expect(screen.getByText('Not ranked')).toBeOnTheScreen();
  });
});

describe('the claims', () => {
  test('have a sum that defers to the annual total', async () => {
    renderCategory();

    expect(await screen.findByText('1 itemised claim adds up to £125.00')).toBeOnTheScreen();
    expect(screen.getByText(/annual total, which is the official figure/)).toBeOnTheScreen();
  });

  test('open their detail', async () => {
    const { onNavigate } = renderCategory();

    await press('button', /^Utilities, £125\.00/);

    expect(onNavigate).toHaveBeenCalledWith('Claim', { claimId: 'claim-1' });
  });

  test('are requested again for the largest first', async () => {
    const { requests } = renderCategory();

    await press('radio', 'Largest');

    await waitFor(() =>
      expect(requests.at(-1).params).toMatchObject({ category: 'office', sort: 'largest' }),
    );
  });

  test('by cost type include the yearly totals', async () => {
    renderCategory({ summary: { aggregates: [RENT] } });

    await press('radio', 'By cost type');

    expect(screen.getByText('£9,000.00')).toBeOnTheScreen();
  });

  test('of one cost type open as a filtered search', async () => {
    const { onNavigate } = renderCategory();
    await press('radio', 'By cost type');

    await press('button', 'Utilities, £125.00, 1 claim');

    expect(onNavigate).toHaveBeenCalledWith('MemberClaims', {
      memberId: 7,
      category: 'office',
      costType: 'Utilities',
    });
  });

  test('are "not published" above the yearly totals when only those exist', async () => {
    renderCategory({ summary: { ...NO_ITEMISED_CLAIMS, aggregates: [RENT] } });

    expect(await screen.findByText(NOT_ITEMISED)).toBeOnTheScreen();
    expect(screen.getByText('Rent')).toBeOnTheScreen();
  });

  test('are "not loaded" when the member has no claim row at all', async () => {
    renderCategory({ summary: { ...NO_ITEMISED_CLAIMS, hasClaimRows: false } });

    expect(await screen.findByText('No claims loaded for this MP')).toBeOnTheScreen();
    expect(screen.queryByText(NOT_ITEMISED)).not.toBeOnTheScreen();
  });

  test('can fail without hiding the annual total', async () => {
    renderCategory({ routes: { 'GET /members/7/claims': failWithStatus(500) } });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('£20,000.00')).toBeOnTheScreen();
  });
});

describe('"Where this sits"', () => {
  test('has a text alternative that positions the member', async () => {
    const items = [1_000_000, 2_000_000, 3_000_000, 4_000_000].map((office, index) => ({
      ...createMemberSummary({ memberId: 6 + index }),
      isPartYear: false,
      amountsPence: { office },
    }));
    renderCategory({ routes: { 'GET /members': { items } } });

    await press(TAB_ROLE, 'Where this sits');
    fireEvent(await screen.findByTestId('distribution-chart'), 'layout', {
      nativeEvent: { layout: { width: 320 } },
    });

    expect(screen.getByRole('image')).toHaveAccessibleName(
      'Chart: Office costs of 4 full-year MPs. Imogen Tarrant had £20,000; 1 had less and 2 had more.',
    );
  });

  test('compares nothing in a year in progress', async () => {
    renderCategory(IN_PROGRESS);

    await press(TAB_ROLE, 'Where this sits');

    expect(screen.getByText('Nothing to compare')).toBeOnTheScreen();
  });
});

test('a member without an accommodation budget is not implied to be London-area', async () => {
  const categories = [
    createCategoryTotal('accommodation', { amountPence: 0, budgetState: 'none' }),
  ];
  renderScreen(CategoryScreen, {
    params: { memberId: 7, category: 'accommodation' },
    routes: { 'GET /members/7': createProfile({ categories }) },
  });

  expect(await screen.findByText(/^London-area MPs and some others/)).toBeOnTheScreen();
});
