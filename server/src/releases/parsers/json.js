import { z } from 'zod';
import { ReleaseError } from '../ReleaseError.js';
import { countLineBreaks, readTextChunks } from './text.js';
import { cleanText, MAX_INTEGER } from './values.js';

export const idSchema = z.int().min(1).max(MAX_INTEGER);
export const countSchema = z.int().min(0).max(MAX_INTEGER);
export const textSchema = z.string().transform(cleanText);
export const requiredTextSchema = textSchema.pipe(z.string().min(1));
export const dateSchema = z.iso
  .date('expected a date as YYYY-MM-DD')
  .regex(/^[12]/, 'Invalid year');

/** Parliament's timestamps are local times without a zone, so the date is the first ten characters. */
export const timestampDateSchema = z
  .string()
  .transform((timestamp) => timestamp.slice(0, 10))
  .pipe(dateSchema);

/** Reads a JSON file and returns the output of the zod `schema`. */
export async function readJsonFile(path, schema) {
  let text = '';
  for await (const chunk of readTextChunks(path)) text += chunk;

  let json;
  try {
    json = JSON.parse(text);
  } catch (error) {
    const position = /at position (\d+)/.exec(error.message)?.[1];
    const line = position && countLineBreaks(text.trimEnd().slice(0, Number(position))) + 1;
    const reason = `the JSON is truncated or malformed (${cleanText(error.message)}).`;
    throw new ReleaseError(reason, { path, line });
  }

  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldPath = z.core.toDotPath(issue.path) || 'the top level';
  throw new ReleaseError(`unexpected value at ${fieldPath}: ${issue.message}.`, { path });
}
