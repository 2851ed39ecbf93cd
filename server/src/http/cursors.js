import { createHash } from 'node:crypto';
import { z } from 'zod';
import { BadRequestError } from './errors.js';

function getChecksum(listIdentity, payload) {
  const hash = createHash('sha256').update(JSON.stringify([listIdentity, payload]));
  return hash.digest('base64url').slice(0, 16);
}

function encodeCursor(listIdentity, position) {
  const payload = Buffer.from(position.join(' ')).toString('base64url');
  return `${payload}.${getChecksum(listIdentity, payload)}`;
}

/**
 * Returns the sort key of the previous page's last row, or null without a `cursor`.
 *
 * The checksum refuses an altered cursor and one from another list. It has no secret, since the
 * data is public, so `positionSchema` (a zod tuple) is what keeps invalid values out of a query.
 */
export function decodeCursor(cursor, { listIdentity, positionSchema }) {
  if (cursor === undefined) return null;
  const [payload] = cursor.split('.');
  const position = positionSchema.safeParse(
    Buffer.from(payload, 'base64url').toString().split(' '),
  );
  if (!position.success || encodeCursor(listIdentity, position.data) !== cursor) {
    throw new BadRequestError('invalid_cursor', 'cursor is not a nextCursor of this list.');
  }
  return position.data;
}

/** Builds a page from up to `pageSize + 1` rows. The extra row shows that another page follows. */
export function createPage(rows, { pageSize, listIdentity, getPosition }) {
  const items = rows.slice(0, pageSize);
  const hasNextPage = rows.length > pageSize;
  return {
    items,
    nextCursor: hasNextPage ? encodeCursor(listIdentity, getPosition(items.at(-1))) : null,
  };
}

/** Position values, restricted to what PostgreSQL's date and integer types accept. */
export const dateSchema = z.iso.date().refine((date) => !date.startsWith('0000'));
export const integerSchema = z.coerce.number().pipe(z.int32());
