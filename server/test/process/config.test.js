import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig } from '../../src/config.js';

const DATABASE_URL = 'postgres://operator:secret@database.example/seat_ledger';

test('trusts no proxy and has no metrics or store by default', () => {
  const { trustedProxyCount, metricsToken, apple, google } = loadConfig({ DATABASE_URL });
  assert.deepEqual([trustedProxyCount, metricsToken, apple, google], [0, null, null, null]);
});

test('treats an empty variable as unset', () => {
  assert.equal(loadConfig({ DATABASE_URL, PORT: '' }).port, 4000);
});

test('reads the App Store settings', () => {
  const { apple } = loadConfig({
    DATABASE_URL,
    APPLE_BUNDLE_ID: 'uk.example.app',
    APPLE_APP_ID: '1234',
    APPLE_ROOT_CERTIFICATE_PATHS: 'g2.cer, g3.cer',
  });
  const rootCertificatePaths = ['g2.cer', 'g3.cer'];
  assert.deepEqual(apple, { bundleId: 'uk.example.app', appAppleId: 1234, rootCertificatePaths });
});

for (const [variables, expectedMessage] of [
  [{ DATABASE_URL: '' }, /DATABASE_URL must be set to an address/],
  [{ DATABASE_URL: 'mysql://localhost/seat_ledger' }, /DATABASE_URL must be set to an address/],
  [{ PORT: 'eighty' }, /PORT must be an integer from 0 to 65535/],
  [{ WRITE_RATE_LIMIT_PER_MINUTE: '0' }, /WRITE_RATE_LIMIT_PER_MINUTE must be an integer from 1/],
  [{ METRICS_TOKEN: 'short' }, /METRICS_TOKEN must have at least 16 characters/],
  [{ GOOGLE_PACKAGE_NAME: 'uk.example.app' }, /GOOGLE_SERVICE_ACCOUNT_PATH must be set when/],
]) {
  test(`refuses ${JSON.stringify(variables)}`, () => {
    assert.throws(() => loadConfig({ DATABASE_URL, ...variables }), expectedMessage);
  });
}
