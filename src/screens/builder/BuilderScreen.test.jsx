import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { createProfile } from '../../../test/factories';
import { createStoredDraft, setStoredGraphics } from '../../../test/graphicFactories';
import { CLAIMS, pressControl, renderBuilder } from '../../../test/renderBuilder';
import { renderScreen } from '../../../test/renderScreen';
import { LogoError } from '../../services/logoPicker';
import { useDraftStore } from '../../stores/draftStore';
import { BuilderScreen } from './BuilderScreen';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const getDrafts = () => useDraftStore.getState().drafts;
const getAltText = () => screen.getByLabelText(/Staffing and business costs/).props['aria-label'];

function storeClaimListDraft(claims) {
  setStoredGraphics({
    drafts: [createStoredDraft({ layout: 'claim_list', theme: 'sand', claims })],
  });
}

beforeEach(() => setStoredGraphics());

test('a draft is saved at its first change, not when the builder opens', async () => {
  await renderBuilder();
  expect(getDrafts()).toEqual([]);

  await pressControl('radio', 'Slate');

  expect(getDrafts()).toMatchObject([{ theme: 'slate', memberName: 'Imogen Tarrant' }]);
});

test('the builder resumes the latest draft of the member and year', async () => {
  setStoredGraphics({ drafts: [createStoredDraft({ theme: 'mist' })] });

  await renderBuilder();

  expect(screen.getByRole('radio', { name: 'Mist' })).toBeChecked();
});

test('the preview follows a detail switch', async () => {
  await renderBuilder();
  expect(getAltText()).toContain('Commonweal');

  await pressControl('switch', 'Party');

  expect(getAltText()).not.toContain('Commonweal');
});

test('the last category cannot be removed', async () => {
  setStoredGraphics({ drafts: [createStoredDraft({ categories: ['travel'] })] });
  await renderBuilder();

  await pressControl('checkbox', 'Travel');

  expect(screen.getByText('Keep at least one category.')).toBeOnTheScreen();
  expect(getDrafts()[0].categories).toEqual(['travel']);
});

test('a sixth claim is refused with a toast and haptic feedback', async () => {
  storeClaimListDraft(CLAIMS.slice(0, 5));
  await renderBuilder();
  await pressControl('button', 'Choose claims');

  await pressControl('checkbox', /^Cost type 6/);

  expect(screen.getByText(/can show up to 5 claims/)).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledWith('warning');
  expect(getDrafts()[0].claims).toHaveLength(5);
});

test('a claim that a revised release removed is named and left out', async () => {
  storeClaimListDraft(CLAIMS.slice(0, 2));

  await renderBuilder({ routes: { 'GET /claims/batch': { items: [CLAIMS[0]] } } });

  expect(await screen.findByText(/leaves out: Cost type 2, £125.00/)).toBeOnTheScreen();
  expect(getAltText()).not.toContain('Cost type 2');
});

test('descriptions that do not fit are reported as cut short', async () => {
  const description = 'Repairs to the office roof. '.repeat(30);
  const claims = CLAIMS.slice(0, 5).map((claim) => ({ ...claim, description }));
  storeClaimListDraft(claims);

  await renderBuilder({ routes: { 'GET /claims/batch': { items: claims } } });

  expect(screen.getByText('Long descriptions are cut short')).toBeOnTheScreen();
});

test('another year starts a copy without the claims', async () => {
  storeClaimListDraft(CLAIMS.slice(0, 2));
  await renderBuilder();

  await pressControl('button', 'Financial year 2025-26');
  await pressControl('radio', /^2024-25/);

  await waitFor(() => expect(getAltText()).toContain('2024-25'));
  expect(getDrafts()).toMatchObject([
    { yearId: '2024-25', theme: 'sand', claims: [] },
    { yearId: '2025-26', claims: CLAIMS.slice(0, 2) },
  ]);
});

test('a member without a published total has no editor', async () => {
  renderScreen(BuilderScreen, {
    params: { memberId: 7, yearId: '2025-26' },
    routes: { 'GET /members/7': createProfile({ totalPence: null }) },
  });

  expect(await screen.findByText('No total published')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PNG' })).toBeNull();
});

describe('logo', () => {
  async function addLogo(pickLogo) {
    const result = await renderBuilder({ services: { pickLogo } });
    await pressControl('button', 'Add logo');
    return result;
  }

  test('a picked logo is copied to a relative path', async () => {
    const { fileStorage } = await addLogo(async () => ({ base64: 'cG5n', width: 40, height: 20 }));

    await screen.findByRole('button', { name: 'Remove logo' });
    const { path } = getDrafts()[0].logo;
    expect(path).toMatch(/^drafts\/[\w-]+\.png$/);
    expect(fileStorage.files.get(path)).toBe('cG5n');
  });

  test('a cancelled picker changes nothing', async () => {
    await addLogo(async () => null);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Add logo' })).toBeEnabled());
    expect(screen.queryByText('Logo not added')).toBeNull();
    expect(getDrafts()).toEqual([]);
  });

  test('denied photo access says where to allow it', async () => {
    await addLogo(() => Promise.reject(new LogoError('photo_access_denied')));

    expect(await screen.findByText(/Allow access in your phone’s settings/)).toBeOnTheScreen();
  });
});
