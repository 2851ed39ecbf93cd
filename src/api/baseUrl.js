/** Returns `baseUrl`, or throws unless it is HTTPS: requests carry postcodes and install ids. */
export function requireHttpsUrl(baseUrl) {
  if (!/^https:\/\/[^\s/]/.test(baseUrl ?? '')) {
    throw new Error(`EXPO_PUBLIC_API_BASE_URL must be an https:// address, received "${baseUrl}".`);
  }
  return baseUrl;
}
