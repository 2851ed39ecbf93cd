import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { version } from '../../../package.json';
import { createTestBilling } from '../../../test/fakeBilling';
import { renderScreen } from '../../../test/renderScreen';
import { AboutScreen } from './AboutScreen';

const LICENCE_STATEMENT = 'Licensed under the Example Licence.';

const SOURCES = ['members', 'votes'].map((id) => ({
  id,
  name: 'Example Parliament',
  description: `Source of ${id}`,
  url: `https://parliament.example/${id}`,
  date: '2026-12-08',
  licenceStatements: [LICENCE_STATEMENT],
}));

function renderAbout() {
  renderScreen(AboutScreen, {
    routes: { 'GET /sources': { items: SOURCES } },
    services: { billing: createTestBilling() },
  });
}

test('a dated source opens its official page', async () => {
  renderAbout();

  const name = 'Source of votes, Example Parliament, Retrieved 8 Dec 2026';
  await userEvent.press(await screen.findByRole('link', { name }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://parliament.example/votes');
});

test('a licence statement that two sources share appears once', async () => {
  renderAbout();

  expect(await screen.findAllByText(LICENCE_STATEMENT)).toHaveLength(1);
});

test('every year has its release date', async () => {
  renderAbout();

  expect(await screen.findAllByText('21 Nov 2026')).toHaveLength(2);
});

test('the version is that of the app', async () => {
  renderAbout();

  expect(await screen.findByText(`Seat Ledger · Version ${version}`)).toBeOnTheScreen();
});

describe('without a connection', () => {
  beforeEach(() => {
    onlineManager.setOnline(false);
    renderAbout();
  });

  test.each([
    'independent civic-information app',
    'not affiliated',
    'not a campaigning tool',
    'no judgement of wrongdoing',
    'may reflect legitimate work and should be read in context',
  ])('the disclaimer says "%s"', async (phrase) => {
    expect(await screen.findByText(phrase, { exact: false })).toBeOnTheScreen();
  });

  test('the privacy policy opens', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Privacy policy' }));

    expect(screen.getByRole('heading', { name: 'No account, no tracking' })).toBeOnTheScreen();
  });
});
