import { createInstallIdProvider } from './installId';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

function createSecureStorage() {
  const values = new Map();
  return {
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: async (key, value) => void values.set(key, value),
  };
}

test('concurrent first calls share one id', async () => {
  const getInstallId = createInstallIdProvider(createSecureStorage());

  const [firstId, secondId] = await Promise.all([getInstallId(), getInstallId()]);

  expect(secondId).toBe(firstId);
});

test('a failed read after a restart does not replace the stored id', async () => {
  const secureStorage = createSecureStorage();
  const installId = await createInstallIdProvider(secureStorage)();
  const getInstallId = createInstallIdProvider(secureStorage);
  secureStorage.getItemAsync.mockRejectedValueOnce(new Error('keychain locked'));

  await expect(getInstallId()).rejects.toThrow('keychain locked');

  expect(await getInstallId()).toBe(installId);
});
