import { screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { renderScreen } from '../../test/renderScreen';
import { Screen, ScreenScrollView } from './Screen';

function ScrollingScreen() {
  return (
    <Screen title="Votes">
      <ScreenScrollView testID="body" />
    </Screen>
  );
}

beforeEach(async () => {
  useSafeAreaInsets.mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 });
  renderScreen(ScrollingScreen, { routes: { 'GET /config': { isSampleData: true } } });
  await screen.findByText('Sample data');
});

test('the header clears the status bar', () => {
  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.style).toContainEqual(
    expect.objectContaining({ paddingTop: 59 }),
  );
});

test('the content clears the home indicator', () => {
  const [{ paddingBottom }] = screen.getByTestId('body').props.contentContainerStyle;

  expect(paddingBottom).toBeGreaterThan(34);
});

test('the body shrinks above the keyboard', () => {
  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.behavior).toBe('padding');
});
