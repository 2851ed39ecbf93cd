import { Directory, File, Paths } from 'expo-file-system';

function getFile(path) {
  return new File(Paths.document, path);
}

/**
 * The app's own files. Every `path` is relative, such as "drafts/a.png", and only relative paths
 * may be persisted: iOS moves the app's container on each update.
 */
export const fileStorage = {
  /** `content` is a Uint8Array or a string. `encoding` is "utf8" or "base64". */
  async writeFile(path, content, { encoding = 'utf8' } = {}) {
    // The move makes the write atomic, so a full disk never leaves a truncated file at `path`.
    const temporaryFile = getFile(`${path}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(content, { encoding });
    await temporaryFile.move(getFile(path), { overwrite: true });
  },

  readText: async (path) => getFile(path).text(),

  readBase64: async (path) => getFile(path).base64(),

  /** Resolves to a URI for display or sharing, or to null if the file does not exist. */
  async findUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  async listPaths(directoryName) {
    const directory = new Directory(Paths.document, directoryName);
    return directory.exists ? directory.list().map(({ name }) => `${directoryName}/${name}`) : [];
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
};
