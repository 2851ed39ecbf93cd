import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileStorage } from './fileStorage';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

async function createStoredFile() {
  await fileStorage.writeFile('exports/token.pdf', '%PDF');
  return { fileName: 'costs.pdf', uri: await fileStorage.findUri('exports/token.pdf') };
}

function rejectDirectoryPicker(code) {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });
}

test('text is shared as a file of its type', async () => {
  await sharing.shareText({ fileName: 'table.csv', text: 'Name,£' });

  const [uri, options] = shareAsync.mock.calls[0];
  expect(await new File(uri).text()).toBe('Name,£');
  expect(options).toMatchObject({ mimeType: 'text/csv' });
});

test('a stored file is shared under its readable name', async () => {
  await sharing.shareFile(await createStoredFile());

  const sharedFile = new File(shareAsync.mock.calls[0][0]);
  expect([sharedFile.name, await sharedFile.text()]).toEqual(['costs.pdf', '%PDF']);
});

test('saving twice keeps both files', async () => {
  const directory = new Directory(Paths.cache, 'picked');
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);

  await sharing.saveFile(await createStoredFile());
  await sharing.saveFile(await createStoredFile());

  expect(directory.list().map(({ name }) => name)).toEqual(['costs.pdf', 'costs-2.pdf']);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'a directory picker dismissed with %s saves nothing',
  async (code) => {
    rejectDirectoryPicker(code);

    await expect(sharing.saveFile(await createStoredFile())).resolves.toBe(false);
  },
);

test('any other failure of the directory picker is passed on', async () => {
  rejectDirectoryPicker('ERR_MISSING_VIEW_CONTROLLER');

  await expect(sharing.saveFile(await createStoredFile())).rejects.toMatchObject({
    code: 'ERR_MISSING_VIEW_CONTROLLER',
  });
});
