import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { DownloadError } from './DownloadError.js';

/** `filePath` holds either its previous content or all of `content`, even after a crash. */
export async function saveFile(filePath, content) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFileAtomic(filePath, content);
}

export async function saveJsonFile(filePath, value) {
  await saveFile(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

/** Resolves to null if `filePath` does not exist. */
export async function readJsonFile(filePath) {
  if (!existsSync(filePath)) return null;
  const text = new TextDecoder().decode(await readFile(filePath));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new DownloadError(`${filePath} is not valid JSON (${error.message}). Fix or delete it.`);
  }
}

export async function listFileNames(directory) {
  return existsSync(directory) ? readdir(directory) : [];
}

/** Saves `contentsByFileName` and deletes the directory's other files that end in `extension`. */
export async function replaceFiles(directory, extension, contentsByFileName) {
  for (const [fileName, content] of contentsByFileName) {
    await saveFile(path.join(directory, fileName), content);
  }
  for (const fileName of await listFileNames(directory)) {
    if (fileName.endsWith(extension) && !contentsByFileName.has(fileName)) {
      await rm(path.join(directory, fileName));
    }
  }
}

/** Deletes what saveFile leaves when the process is killed mid-write: "<file name>.<number>". */
export async function removeTemporaryFiles(directory) {
  for (const relativePath of await readdir(directory, { recursive: true })) {
    if (/\.(csv|jpg|json)\.\d+$/.test(relativePath)) await rm(path.join(directory, relativePath));
  }
}
