import { screen, userEvent } from '@testing-library/react-native';
import { createProfile } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { createInProgressTable, createTable, TABLE_ROWS } from '../../../test/tableFactories';
import { CompareScreen } from './CompareScreen';

async function renderComparison(memberIds, routes) {
  renderScreen(CompareScreen, {
    params: { memberIds },
    routes: { 'GET /members': createTable(TABLE_ROWS), ...routes },
  });
  await screen.findByRole('button', { name: /^Imogen Tarrant/ });
}

const press = (name) => userEvent.press(screen.getByRole('button', { name }));

function getBarLabels(measureLabel) {
  return screen
    .queryAllByRole('img', { name: new RegExp(`^${measureLabel}: `) })
    .map(({ props }) => props['aria-label']);
}

test('a category lists the members in the order chosen, then the typical full year', async () => {
  await renderComparison([7, 8]);

  expect(getBarLabels('Travel')).toEqual([
    'Travel: Imogen Tarrant, £1,000, 3rd of 4',
    'Travel: Siôn Pryce, £9,000, 1st of 4',
    'Travel: Typical full year (2 MPs), £1,000',
  ]);
});

test('a part-year total states its dates and closing costs', async () => {
  await renderComparison([7, 9]);

  expect(getBarLabels('Total')[1]).toMatch(/Part year: 1 Apr 2025 to 14 Oct 2025, Includes costs/);
});

test('a member from the picker joins a single member', async () => {
  await renderComparison([7]);

  await press('Add an MP');
  await press(/^Hugh Marlow/);

  expect(getBarLabels('Total')[1]).toBe('Total: Hugh Marlow, £10,000, 4th of 4');
});

test('the picker omits the members already compared', async () => {
  await renderComparison([7]);
  await press('Add an MP');

  await userEvent.paste(screen.getByLabelText('Name or constituency'), 'tarrant');

  expect(screen.getByText('No MPs match')).toBeOnTheScreen();
});

test('a comparison of three offers no fourth member', async () => {
  await renderComparison([7, 8, 9]);

  expect(screen.queryByRole('button', { name: 'Add an MP' })).toBeNull();
});

test('a removed member leaves the comparison', async () => {
  await renderComparison([7, 8, 9]);

  await press('Remove Siôn Pryce');

  expect(screen.queryByText('Siôn Pryce')).toBeNull();
});

test('a member who did not sit in the year is named, without figures', async () => {
  const profile = createProfile({ id: 99, name: 'Rex Former', isMember: false });
  await renderComparison([7, 8, 99], { 'GET /members/99': profile });

  await screen.findByRole('button', { name: 'Rex Former, Not a member in this year' });

  expect(screen.queryByRole('img', { name: /Rex Former/ })).toBeNull();
});

test('a year in progress has no figures', async () => {
  await renderComparison([7, 8], { 'GET /members': createInProgressTable(TABLE_ROWS) });

  expect(screen.getByText('In progress')).toBeOnTheScreen();
  expect(getBarLabels('Total')).toEqual([]);
});
