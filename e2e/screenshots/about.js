import { captureState } from '../support/captureState.js';
import { expect } from '../support/fixtures.js';

const SOURCES_PATH = /^\/sources$/;
const WHOLE_SCREEN = { fullHeight: 2000 };
const WITHOUT_SOURCES = { fullHeight: 1100 };

captureState(
  'about',
  async ({ app }) => {
    await app.start('/about');
    await expect(app.getText('Licences')).toBeVisible();
  },
  WHOLE_SCREEN,
);

captureState('about-method', async ({ app }) => {
  await app.start('/about');
  await app.press('How figures are worked out');
});

captureState('about-privacy', async ({ app }) => {
  await app.start('/about');
  await app.press('Privacy policy');
});

captureState(
  'about-loading',
  async ({ app }) => {
    await app.holdRequests(SOURCES_PATH);
    await app.start('/about');
    await expect(app.getText('Official sources', { exact: true })).toBeVisible();
  },
  WITHOUT_SOURCES,
);

captureState(
  'about-error',
  async ({ app }) => {
    await app.failRequests(SOURCES_PATH);
    await app.start('/about');
    await expect(app.getButton('Retry')).toBeVisible();
  },
  WITHOUT_SOURCES,
);

captureState(
  'about-offline',
  async ({ app }) => {
    await app.setAirplaneMode(true);
    await app.start('/about');
    await expect(app.getText('Needs a connection').first()).toBeVisible();
  },
  WITHOUT_SOURCES,
);
