import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';
import { ApiError } from '../api/errors';
import { ShareCsvButton } from './ShareCsvButton';

test.each([
  [new ApiError({ status: null, code: 'ERR_NETWORK' }), 'Needs a connection'],
  [new ApiError({ status: 429, code: 'rate_limited' }), /^Too many downloads/],
  [new Error('The disk is full.'), /^The CSV file could not be shared/],
])('%s is reported in a toast', async (error, expectedMessage) => {
  renderScreen(ShareCsvButton, { props: { createFile: () => Promise.reject(error) } });

  await userEvent.press(screen.getByRole('button', { name: 'Share as CSV' }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
