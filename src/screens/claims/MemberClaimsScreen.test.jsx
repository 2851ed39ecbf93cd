import { screen } from '@testing-library/react-native';
import { createClaim, createClaimPage } from '../../../test/claimFactories';
import { createProfile } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { MemberClaimsScreen } from './MemberClaimsScreen';

function renderMemberClaims({ params, profile }) {
  return renderScreen(MemberClaimsScreen, {
    params: { memberId: 7, ...params },
    routes: {
      'GET /members/7': createProfile(profile),
      'GET /members/7/claims': createClaimPage([createClaim()]),
    },
  });
}

test('the route parameters are the initial filters', async () => {
  const params = { category: 'office', costType: 'Utilities' };
  const { requests } = renderMemberClaims({ params });

  await screen.findByRole('button', { name: /^Utilities, £125\.00/ });

  expect(requests.find(({ url }) => url === '/members/7/claims').params).toMatchObject(params);
});

test('a member without claim rows has nothing to search', async () => {
  renderMemberClaims({ profile: { hasClaimRows: false } });

  expect(await screen.findByText('No claims loaded for this MP')).toBeOnTheScreen();
  expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen();
});

test('a non-member without claim rows is called a non-member', async () => {
  renderMemberClaims({ profile: { hasClaimRows: false, isMember: false, totalPence: null } });

  expect(await screen.findByText('Not a member in this year')).toBeOnTheScreen();
});
