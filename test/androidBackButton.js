import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Runs `arrange` as on Android, in either Jest project, and then presses the back button. */
export async function pressAndroidBackButtonAfter(arrange) {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  try {
    await arrange();
    const [, handleBackPress] = addEventListener.mock.lastCall;
    await act(async () => handleBackPress());
  } finally {
    platform.restore();
  }
}
