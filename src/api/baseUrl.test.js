import { requireHttpsUrl } from './baseUrl';

test('an HTTPS address is accepted', () => {
  expect(requireHttpsUrl('https://api.example.org')).toBe('https://api.example.org');
});

test.each([undefined, '', 'http://api.example.org', 'https://'])('%j is refused', (baseUrl) => {
  expect(() => requireHttpsUrl(baseUrl)).toThrow('EXPO_PUBLIC_API_BASE_URL');
});
