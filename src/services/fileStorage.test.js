import { fileStorage } from './fileStorage';

// These tests run on the in-memory native module that expo-file-system provides for Jest.

test('base64 content is stored as bytes', async () => {
  await fileStorage.writeFile('drafts/logo.png', 'cG5n', { encoding: 'base64' });

  expect(await fileStorage.readText('drafts/logo.png')).toBe('png');
});

test('a write replaces the file and leaves no temporary file', async () => {
  await fileStorage.writeFile('exports/a.json', 'first');
  await fileStorage.writeFile('exports/a.json', 'second');

  expect(await fileStorage.readText('exports/a.json')).toBe('second');
  expect(await fileStorage.listPaths('exports')).toEqual(['exports/a.json']);
});

test('a deleted file has no URI', async () => {
  await fileStorage.writeFile('drafts/old.jpg', Uint8Array.of(1));
  expect(await fileStorage.findUri('drafts/old.jpg')).toMatch(/document\/drafts\/old\.jpg$/);

  await fileStorage.deleteFile('drafts/old.jpg');

  expect(await fileStorage.findUri('drafts/old.jpg')).toBeNull();
});

test('a directory that does not exist lists no paths', async () => {
  expect(await fileStorage.listPaths('absent')).toEqual([]);
});
