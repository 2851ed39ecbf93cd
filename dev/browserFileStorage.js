import { del, get, keys, set } from 'idb-keyval';
import { getFileType } from '../src/services/fileTypes';

function decodeBase64(base64) {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

async function getBlob(path) {
  const blob = await get(path);
  if (!blob) throw new Error(`No file exists at path=${path}`);
  return blob;
}

function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A stand-in for src/services/fileStorage.js that keeps files in IndexedDB. */
export const browserFileStorage = {
  writeFile(path, content, { encoding } = {}) {
    const blobPart = encoding === 'base64' ? decodeBase64(content) : content;
    return set(path, new Blob([blobPart], { type: getFileType(path).mimeType }));
  },

  readText: async (path) => (await getBlob(path)).text(),

  readBase64: async (path) => (await readDataUrl(await getBlob(path))).split(',')[1],

  async findUri(path) {
    const blob = await get(path);
    return blob ? URL.createObjectURL(blob) : null;
  },

  listPaths: async (directoryName) =>
    (await keys()).filter((path) => path.startsWith(`${directoryName}/`)),

  deleteFile: (path) => del(path),
};
