const MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

/** Outlives `localStorage.clear()`, which is how the app is reinstalled in a browser. */
export const cookieStorage = {
  async getItemAsync(key) {
    return new URLSearchParams(document.cookie.replaceAll('; ', '&')).get(key);
  },
  async setItemAsync(key, value) {
    document.cookie = `${key}=${encodeURIComponent(value)}; path=/; max-age=${MAX_AGE_SECONDS}`;
  },
};
