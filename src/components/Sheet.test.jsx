import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import { Button } from './Button';
import { Sheet } from './Sheet';

function renderSheet() {
  const onClose = jest.fn();
  renderScreen(Sheet, { props: { isVisible: true, title: 'Party', onClose } });
  return onClose;
}

test('Android’s back button closes the sheet', () => {
  const onClose = renderSheet();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the Close button closes the sheet', async () => {
  const onClose = renderSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('opening another screen closes the sheet', async () => {
  const onClose = jest.fn();
  renderScreen(({ navigation }) => (
    <Sheet isVisible title="Party" onClose={onClose}>
      <Button label="Open" onPress={() => navigation.push('Subject')} />
    </Sheet>
  ));

  await userEvent.press(screen.getByRole('button', { name: 'Open' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
