import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { BuilderScreen } from '../src/screens/builder/BuilderScreen';
import { createClaim, createClaimPage } from './claimFactories';
import { createProfile } from './factories';
import { createPurchaseRoutes, createTestBilling } from './fakeBilling';
import { createMemoryFileStorage } from './graphicFactories';
import { renderScreen } from './renderScreen';

export const CLAIMS = [1, 2, 3, 4, 5, 6].map((number) =>
  createClaim({ id: `claim-${number}`, costType: `Cost type ${number}` }),
);

const DEFAULT_ROUTES = {
  'GET /members/7': ({ params }) =>
    createProfile({
      yearId: params.year,
      memberYearIds: ['2025-26', '2024-25'],
      itemisedClaimCount: CLAIMS.length,
    }),
  'GET /members/7/claims': createClaimPage(CLAIMS),
  'GET /claims/batch': ({ params }) => ({
    items: CLAIMS.filter(({ id }) => params.ids.split(',').includes(id)),
  }),
};

/** Opens the builder for member 7 in 2025-26, as from the profile, and waits for the editor. */
export async function renderBuilder({ routes, services } = {}) {
  const fileStorage = createMemoryFileStorage();
  const result = renderScreen(BuilderScreen, {
    params: { memberId: 7, yearId: '2025-26' },
    routes: { ...DEFAULT_ROUTES, ...createPurchaseRoutes(), ...routes },
    services: { fileStorage, billing: createTestBilling(), ...services },
  });
  await screen.findByRole('button', { name: 'Export PNG' });
  await waitFor(() => expect(result.queryClient.isFetching()).toBe(0));
  return { ...result, fileStorage };
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}
