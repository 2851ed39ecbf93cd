import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import { Button } from '../components/Button';
import { useAnnouncement } from './useAnnouncement';
import { useIsOnline } from './useIsOnline';

function AnnouncingScreen({ navigation, route }) {
  const isOnline = useIsOnline();
  useAnnouncement(!isOnline && `${route.params.title} is offline`);

  return <Button label="Open" onPress={() => navigation.push('Subject', { title: 'Second' })} />;
}

test('only the focused screen announces a message', async () => {
  renderScreen(AnnouncingScreen, { params: { title: 'First' } });
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));

  await act(async () => onlineManager.setOnline(false));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Second is offline']]);
});
