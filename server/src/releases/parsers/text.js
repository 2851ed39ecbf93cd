import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { ReleaseError } from '../ReleaseError.js';

export const CHUNK_SIZE = 256 * 1024;
const MAX_LINE_LENGTH = 5_000_000;
const NOT_UTF8_REASON = 'the file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".';

export function countLineBreaks(text) {
  let count = 0;
  for (let index = text.indexOf('\n'); index >= 0; index = text.indexOf('\n', index + 1)) count++;
  return count;
}

async function* readBytes(path) {
  try {
    const fileStream = createReadStream(path, { highWaterMark: CHUNK_SIZE });
    // pipeline forwards an error of either stream to the one that is iterated.
    yield* /\.gz$/i.test(path)
      ? pipeline(fileStream, createGunzip({ chunkSize: CHUNK_SIZE }), () => {})
      : fileStream;
  } catch (error) {
    const reason = error.code?.startsWith('Z_')
      ? `the gzip data is truncated or corrupt (${error.message}). Download the file again.`
      : `the file cannot be read (${error.code}).`;
    throw new ReleaseError(reason, { path });
  }
}

/**
 * Streams a UTF-8 file, or its .gz, as chunks of whole lines that each end in "\n".
 * Byte-order marks are removed; IPSA's files start with up to three.
 */
export async function* readTextChunks(path) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let line = 1;
  let pendingText = '';
  let isLeadingText = true;

  function createError(reason, precedingText = '') {
    return new ReleaseError(reason, { path, line: line + countLineBreaks(precedingText) });
  }

  function normalizeLines(rawText) {
    const text = (line === 1 ? rawText.replace(/^\uFEFF+/, '') : rawText).replace(/\r\n?/g, '\n');
    if (isLeadingText && /^\s*<(!doctype|html|head|body|\?xml)/i.test(text)) {
      throw new ReleaseError('this is an HTML page, not data. Download the file again.', {
        path,
        line: 1,
      });
    }
    if (text.includes('\0')) {
      throw createError(`a NUL byte shows that ${NOT_UTF8_REASON}`, text.split('\0')[0]);
    }
    isLeadingText &&= text.trim() === '';
    line += countLineBreaks(text);
    return text;
  }

  function decodeBytes(bytes) {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      if (!bytes) throw createError('the file is truncated inside a character.');
      throw createError(NOT_UTF8_REASON, bytes.toString().split('\uFFFD')[0]);
    }
  }

  for await (const bytes of readBytes(path)) {
    pendingText += decodeBytes(bytes);
    // A final "\r" stays pending, because the next chunk can start with its "\n".
    const endIndex =
      pendingText.lastIndexOf('\n') + 1 || pendingText.slice(0, -1).lastIndexOf('\r') + 1;
    if (endIndex > 0) yield normalizeLines(pendingText.slice(0, endIndex));
    pendingText = pendingText.slice(endIndex);
    if (pendingText.length > MAX_LINE_LENGTH) {
      throw createError(`the line is longer than ${MAX_LINE_LENGTH} characters.`);
    }
  }
  pendingText += decodeBytes();
  if (pendingText) yield normalizeLines(`${pendingText}\n`);
}
