import { z } from 'zod';
import {
  FIRST_SUPPORTED_YEAR_ID,
  parseFinancialYear,
  UNSUPPORTED_YEAR_REASON,
} from '../financialYears.js';
import { dateSchema, readJsonFile } from './json.js';

const yearIdSchema = z
  .string()
  .refine((id) => parseFinancialYear(id)?.id === id, 'expected a year id such as "2025-26"')
  .refine((id) => id >= FIRST_SUPPORTED_YEAR_ID, UNSUPPORTED_YEAR_REASON);

const yearSchema = z
  .object({ id: yearIdSchema, releaseDate: dateSchema })
  .transform(({ id, releaseDate }) => ({ ...parseFinancialYear(id), releaseDate }));

const manifestSchema = z.object({
  isSample: z.boolean().default(false),
  parliamentDownloadDate: dateSchema.nullish(),
  years: z
    .array(yearSchema)
    .refine((years) => new Set(years.map(({ id }) => id)).size === years.length, 'a year repeats')
    .default([]),
});

/** Reads release.json. */
export function readManifest(path) {
  return readJsonFile(path, manifestSchema);
}
