import { Router } from 'express';
import { NotFoundError } from '../http/errors.js';
import { createExport } from './createExport.js';
import { findExportByFileToken, listExports } from './queries.js';

function serialiseExport({ id, format, memberId, yearId, layout, createdAt, file }) {
  return {
    id,
    format,
    fileUrl: `/exports/files/${file.token}`,
    memberId,
    memberName: file.memberName,
    yearId,
    layout,
    altText: file.altText,
    createdAt: createdAt.toISOString(),
    expiresAt: file.expiresAt.toISOString(),
  };
}

export function createExportRouter({ database, config, renderer, metrics }) {
  const router = Router();

  router.use('/exports', (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  router.post('/exports', async (request, response) => {
    const { installId, draft, format, logoBase64 } = request.body;
    const { storedExport, credits, wasCharged } = await createExport(
      { database, config, renderer, metrics },
      { installId, draft, format, logoBase64, isClientConnected: () => !response.closed },
    );
    response.json({ ...serialiseExport(storedExport), credits, wasCharged });
  });

  router.get('/exports', async (request, response) => {
    const storedExports = await listExports(database, { installId: request.get('X-Install-Id') });
    response.json({ items: storedExports.map(serialiseExport) });
  });

  router.get('/exports/files/:fileToken', async (request, response) => {
    const storedExport = await findExportByFileToken(database, { token: request.params.fileToken });
    if (!storedExport) {
      throw new NotFoundError('file_not_found', 'fileToken is unknown or the file has expired.');
    }
    response.type(storedExport.format).send(storedExport.file.content);
  });

  return router;
}
