import { screen, userEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { createProfile } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { VotesScreen } from './VotesScreen';

function createVote(overrides) {
  return {
    divisionId: 1,
    date: '2026-07-13',
    title: 'Canals Bill: Second Reading',
    vote: 'aye',
    isTeller: false,
    ayeCount: 264,
    noCount: 90,
    sourceUrl: 'https://parliament.example/divisions/1',
    ...overrides,
  };
}

async function renderVotes(pageOverrides) {
  const page = {
    items: [],
    nextCursor: null,
    emptyReason: null,
    coverage: { divisionCount: 121, fromDate: '2021-04-27', toDate: '2026-07-13' },
    sourceUrl: 'https://parliament.example/members/7/voting',
    ...pageOverrides,
  };
  renderScreen(VotesScreen, {
    props: { memberId: 7 },
    routes: { 'GET /members/7': createProfile(), 'GET /members/7/votes': page },
  });
  await screen.findByRole('heading', { name: 'Imogen Tarrant' });
}

test.each([
  [{ vote: 'aye' }, 'voted Aye'],
  [{ vote: 'no' }, 'voted No'],
  [{ vote: 'no', isTeller: true }, 'voted No, Teller for the Noes'],
  [{ vote: 'both' }, 'voted Aye and No, Recorded in both lobbies'],
])('%j reads "%s"', async (overrides, expectedText) => {
  await renderVotes({ items: [createVote(overrides)] });

  expect(await screen.findByRole('link', { name: /^Canals Bill/ })).toHaveAccessibleName(
    `Canals Bill: Second Reading, ${expectedText}, 13 Jul 2026 · Ayes 264, Noes 90`,
  );
});

test('a division opens its official record', async () => {
  await renderVotes({ items: [createVote()] });

  await userEvent.press(await screen.findByRole('link', { name: /^Canals Bill/ }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://parliament.example/divisions/1');
});

test('the list states which divisions it covers', async () => {
  await renderVotes({ items: [createVote()] });

  expect(
    await screen.findByText(/121 divisions from 27 Apr 2021 to 13 Jul 2026/),
  ).toBeOnTheScreen();
});

test.each([
  ['speaker', 'The Speaker does not vote'],
  ['sinn_fein', 'Sinn Féin MPs do not vote'],
  ['not_loaded', 'No votes loaded yet'],
  ['outside_coverage', 'No votes from their time as an MP'],
  ['none_recorded', 'No votes in these divisions'],
])('emptyReason %s is explained', async (emptyReason, expectedTitle) => {
  await renderVotes({ emptyReason });

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
