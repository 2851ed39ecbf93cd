import { openBrowserAsync } from 'expo-web-browser';
import { showToast } from '../stores/toastStore';

/** Opens an official source in the in-app browser. */
export async function openLink(url) {
  try {
    await openBrowserAsync(url);
  } catch {
    showToast('That page could not be opened. Check that a web browser is installed.');
  }
}
