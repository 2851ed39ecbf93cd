import { act, screen, userEvent } from '@testing-library/react-native';
import { pressAndroidBackButtonAfter } from '../../../test/androidBackButton';
import { failWithStatus } from '../../../test/fakeApiClient';
import { renderScreen } from '../../../test/renderScreen';
import { createInProgressTable, createTable, TABLE_ROWS } from '../../../test/tableFactories';
import { useYearStore } from '../../stores/yearStore';
import { TableScreen } from './TableScreen';

const ROW_LABEL_PATTERN = /^\S+ \S+, (Commonweal|Meridian), /;

async function renderTable(tableRoute = createTable(TABLE_ROWS), services = {}) {
  const result = renderScreen(TableScreen, { routes: { 'GET /members': tableRoute }, services });
  await screen.findByRole('button', { name: /^Imogen Tarrant/ });
  return result;
}

const press = (name, role = 'button') => userEvent.press(screen.getByRole(role, { name }));
const search = (text) => userEvent.paste(screen.getByLabelText('Name or constituency'), text);
const getRows = () => screen.queryAllByRole('button', { name: ROW_LABEL_PATTERN });

/** Serves TABLE_ROWS in 2025-26, and only the first of them in 2024-25. */
function serveTwoYears({ params: { year } }) {
  return createTable(year === '2025-26' ? TABLE_ROWS : [TABLE_ROWS[0]], { yearId: year });
}

const selectEarlierYear = () => act(async () => useYearStore.getState().selectYear('2024-25'));

test('a row opens the profile', async () => {
  const { onNavigate } = await renderTable();

  await press(/^Siôn Pryce/);

  expect(onNavigate).toHaveBeenCalledWith('Member', { memberId: 8 });
});

test('a part-year row states its dates and closing costs', async () => {
  await renderTable();

  expect(screen.getByRole('button', { name: /^Ada Lowell/ })).toHaveAccessibleName(
    /Part year: 1 Apr 2025 to 14 Oct 2025, Includes costs of closing the office after leaving$/,
  );
});

test('sorting by a category shows its amounts and ranks', async () => {
  await renderTable();

  await press('Sort by Travel');

  expect(screen.getByRole('button', { name: /^Siôn Pryce.*£9,000, 1st of 4$/ })).toBeOnTheScreen();
});

test('pressing the selected measure reverses the order', async () => {
  await renderTable();

  await press('Sorted by Total, highest first');

  expect(screen.getByRole('button', { name: 'Sorted by Total, lowest first' })).toBeOnTheScreen();
});

test('a filtered row keeps its national rank', async () => {
  await renderTable();

  await search('wexcombe');

  expect(getRows()).toHaveLength(1);
  expect(getRows()[0]).toHaveAccessibleName(/^Hugh Marlow.*4th of 4$/);
});

test('the filter sheet counts the members of the ticked party', async () => {
  await renderTable();

  await press('Filter');
  await press(/^Commonweal/, 'checkbox');

  expect(screen.getByRole('button', { name: 'Show 3 MPs' })).toBeOnTheScreen();
});

test('a party filter does not apply in a year without that party', async () => {
  await renderTable(serveTwoYears);
  await press('Filter');
  await press(/^Meridian/, 'checkbox');
  await press('Show 1 MP');

  await selectEarlierYear();

  expect(await screen.findByRole('button', { name: /^Imogen Tarrant/ })).toBeOnTheScreen();
});

test('"Show all MPs" clears a search without matches', async () => {
  await renderTable();
  await search('zzz');

  await press('Show all MPs');

  expect(getRows()).toHaveLength(4);
});

test('the overview gives the number of members behind a party’s typical total', async () => {
  await renderTable();

  await press(/^National overview/);

  expect(screen.getByText('1 full-year MP')).toBeOnTheScreen();
});

test('a year in progress lists members without amounts or ranks', async () => {
  await renderTable(createInProgressTable(TABLE_ROWS));

  expect(screen.getByText('In progress')).toBeOnTheScreen();
  expect(screen.queryByText(/£|Not published/)).toBeNull();
});

test('the shared file holds only the filtered rows', async () => {
  const shareText = jest.fn();
  await renderTable(createTable(TABLE_ROWS), { sharing: { shareText } });
  await search('pryce');

  await press('Share as CSV');

  const [{ text }] = shareText.mock.lastCall;
  expect(text.match(/^2025-26,[^,]+/gm)).toEqual(['2025-26,Siôn Pryce']);
});

test('Retry loads the table after a server error', async () => {
  const tableRoute = jest.fn(() => createTable(TABLE_ROWS));
  tableRoute.mockImplementationOnce(failWithStatus(500));
  renderScreen(TableScreen, { routes: { 'GET /members': tableRoute } });

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('4 MPs')).toBeOnTheScreen();
});

describe('selecting members to compare', () => {
  async function tickMembers(names) {
    await press('Compare');
    for (const name of names) await press(new RegExp(`^${name}`), 'checkbox');
  }

  test('Compare opens the members in the order they were ticked', async () => {
    const { onNavigate } = await renderTable();
    await tickMembers(['Ada', 'Imogen']);

    await press('Compare');

    expect(onNavigate).toHaveBeenCalledWith('Compare', { memberIds: [9, 7] });
  });

  test('Compare is disabled with one member', async () => {
    await renderTable();

    await tickMembers(['Ada']);

    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
  });

  test('a fourth member is refused with the reason', async () => {
    await renderTable();

    await tickMembers(['Ada', 'Imogen', 'Siôn', 'Hugh']);

    expect(screen.getByRole('checkbox', { name: /^Hugh/ })).not.toBeChecked();
    expect(screen.getByText(/^You can compare up to 3 MPs/)).toBeOnTheScreen();
  });

  test('a member hidden by the search can be unticked from the bar', async () => {
    await renderTable();
    await tickMembers(['Ada', 'Imogen']);
    await search('pryce');

    await press('Untick Ada Lowell');

    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
  });

  test('a change of year ends the selection', async () => {
    await renderTable(serveTwoYears);
    await tickMembers(['Ada']);

    await selectEarlierYear();
    await screen.findByText('1 MP');

    expect(screen.queryByRole('button', { name: 'Cancel comparison' })).toBeNull();
  });

  test('the hardware back button ends the selection', async () => {
    await renderTable();

    await pressAndroidBackButtonAfter(() => tickMembers(['Ada']));

    expect(screen.queryByRole('button', { name: 'Cancel comparison' })).toBeNull();
  });
});
