import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { setUpDownload } from './fixtures.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/downloadRelease.js', import.meta.url));

/** Runs the command as npm does when it is typed in `releaseDirectory`, always against the mock. */
function runCommand({ mock, releaseDirectory }, commandArguments) {
  const mockArguments = Object.entries(mock.baseUrls).map(([name, url]) => `--${name}-url=${url}`);
  return promisify(execFile)(
    process.execPath,
    [SCRIPT_PATH, ...mockArguments, '--requests-per-second=10000', ...commandArguments],
    { env: { ...process.env, INIT_CWD: releaseDirectory } },
  );
}

test('prints progress, a summary and the files to save by hand', async (t) => {
  const { stdout } = await runCommand(await setUpDownload(t), ['.']);

  assert.match(stdout, /Divisions: 27 of 27/);
  assert.match(stdout, /Portraits {2}2 saved, 0 unchanged, 21 not published/);
  assert.match(stdout, /ipsa\/totalSpend_<yy_yy>\.csv \(missing\)\n.*theipsa\.org\.uk/);
});

test('resolves a relative release_directory from where the command was typed', async (t) => {
  const setup = await setUpDownload(t);
  await runCommand(setup, ['december']);

  assert.ok(existsSync(setup.resolvePath('december/release.json')));
});

test('exits with status 1 and the cause when a request is refused', async (t) => {
  const setup = await setUpDownload(t);
  setup.mock.addFault('/Registers', (response) => response.sendStatus(403));

  await assert.rejects(runCommand(setup, ['.']), { code: 1, stderr: /returned status 403/ });
});

test('exits with status 2 and the usage without a release_directory', async (t) => {
  await assert.rejects(runCommand(await setUpDownload(t), []), { code: 2, stderr: /Usage:/ });
});

test('leaves the marker when the process is killed', async (t) => {
  const setup = await setUpDownload(t);
  const command = runCommand(setup, ['.']);
  setup.mock.addFault('/data/division/3.json', () => command.child.kill('SIGKILL'));

  await assert.rejects(command, { signal: 'SIGKILL' });
  assert.ok(existsSync(setup.resolvePath('parliament/DOWNLOAD_IN_PROGRESS')));
});
