import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getFileType } from './fileTypes';

/** The codes with which iOS and Android reject a dismissed directory picker. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** The recipient sees the name of the file on disk, so a copy is written under `fileName`. */
async function shareContent(fileName, content) {
  const file = new File(Paths.cache, 'shared', fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { ...getFileType(fileName), dialogTitle: fileName });
}

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}

/** On iOS, `createFile` throws if the name is taken. Android adds a number by itself. */
function findUnusedName(directory, fileName) {
  const usedNames = new Set(directory.list().map(({ name }) => name));
  let candidateName = fileName;
  for (let copyNumber = 2; usedNames.has(candidateName); copyNumber += 1) {
    candidateName = fileName.replace(/\.\w+$/, `-${copyNumber}$&`);
  }
  return candidateName;
}

/** The share functions resolve when the sheet closes. Neither platform reports a cancellation. */
export const sharing = {
  shareText: ({ fileName, text }) => shareContent(fileName, text),

  shareFile: async ({ fileName, uri }) => shareContent(fileName, await new File(uri).bytes()),

  /** Copies the file to a directory that the user picks. Resolves to false if they cancel. */
  async saveFile({ fileName, uri }) {
    const directory = await pickDirectory();
    if (!directory) return false;
    const bytes = await new File(uri).bytes();
    const { mimeType } = getFileType(fileName);
    directory.createFile(findUnusedName(directory, fileName), mimeType).write(bytes);
    return true;
  },
};
