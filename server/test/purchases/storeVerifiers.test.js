import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { createStoreVerifiers } from '../../src/purchases/storeVerifiers.js';
import { APP_APPLE_ID, BUNDLE_ID, createAppleSigner } from '../support/appleSigner.js';

// These verifiers point at the real stores, so they are only created here, never called.

const directory = await mkdtemp(join(tmpdir(), 'store-verifiers-'));
after(() => rm(directory, { recursive: true }));

async function writeCredentialFile(fileName, content) {
  const path = join(directory, fileName);
  await writeFile(path, content);
  return path;
}

async function createAppleConfig(content) {
  const rootCertificatePaths = [await writeCredentialFile('root.cer', content)];
  return { apple: { bundleId: BUNDLE_ID, appAppleId: APP_APPLE_ID, rootCertificatePaths } };
}

async function createGoogleConfig(content) {
  const serviceAccountPath = await writeCredentialFile('key.json', content);
  return { google: { packageName: BUNDLE_ID, serviceAccountPath } };
}

test('creates no verifier without credentials', async () => {
  assert.deepEqual(await createStoreVerifiers({ apple: null, google: null }), {});
});

test('creates the Apple verifier from a root certificate file', async () => {
  const config = await createAppleConfig(createAppleSigner().rootCertificate);

  assert.deepEqual(Object.keys(await createStoreVerifiers(config)), ['apple']);
});

test('creates the Google verifier from a service account key', async () => {
  const key = JSON.stringify({ client_email: 'billing@example.test', private_key: 'unused' });

  assert.deepEqual(Object.keys(await createStoreVerifiers(await createGoogleConfig(key))), [
    'google',
  ]);
});

test('names the setting when a root certificate is not a certificate', async () => {
  const config = await createAppleConfig('<html>');

  await assert.rejects(createStoreVerifiers(config), /APPLE_ROOT_CERTIFICATE_PATHS/);
});

test('names the missing field of a service account key', async () => {
  const config = await createGoogleConfig('{"client_email":"billing@example.test"}');

  await assert.rejects(createStoreVerifiers(config), /GOOGLE_SERVICE_ACCOUNT_PATH.*private_key/);
});

test('does not quote a key file that is not JSON', async () => {
  const config = await createGoogleConfig('secret-key');

  await assert.rejects(createStoreVerifiers(config), ({ message }) => !message.includes('secret'));
});
