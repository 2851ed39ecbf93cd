import { getStateFromPath } from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';
import { CATEGORIES } from '../../common/categories';

const MEMBER_PATH = 'members/:memberId([0-9]{1,9})';

export const linking = {
  prefixes: ['seatledger://', createURL('/')],
  // React Navigation's default drops the link if a slow cold start takes over 150 ms to read it.
  getInitialURL,
  config: {
    // A link opened from a cold start still has the main tabs to go back to.
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: {
          Find: '',
          Table: 'members',
          Claims: 'claims',
          Graphics: 'graphics',
          About: 'about',
        },
      },
      Matches: 'postcodes/:postcode',
      Member: {
        path: MEMBER_PATH,
        parse: { memberId: Number },
        screens: { Votes: 'votes', Interests: 'interests' },
      },
      Category: {
        path: `${MEMBER_PATH}/:category(${CATEGORIES.join('|')})`,
        parse: { memberId: Number },
      },
      MemberClaims: { path: `${MEMBER_PATH}/claims`, parse: { memberId: Number } },
      Claim: 'claims/:claimId',
      UnknownLink: '*',
    },
  },
  getStateFromPath(path, config) {
    try {
      return getStateFromPath(path, config);
    } catch {
      // Malformed percent-encoding throws a URIError.
      return getStateFromPath('unknown', config);
    }
  },
};
