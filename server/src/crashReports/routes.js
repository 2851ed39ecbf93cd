import { Router } from 'express';
import { storeCrashReport } from './queries.js';

export function createCrashReportRouter({ database, metrics }) {
  return Router().post('/crash-reports', async (request, response) => {
    const crashReportId = await storeCrashReport(database, request.body);
    const { platform, appVersion } = request.body;
    metrics.crashReports.inc();
    request.log.warn({ crashReportId, platform, appVersion }, 'app crash');
    response.status(204).end();
  });
}
