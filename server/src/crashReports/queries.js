import { Op } from 'sequelize';
import { redactText } from '../monitoring/redactText.js';

export const MAX_STORED_CRASH_REPORT_COUNT = 1000;

/** Stores a redacted copy of the report and deletes the oldest reports beyond the limit. */
export async function storeCrashReport(
  database,
  { platform, appVersion, message, stack, componentStack },
) {
  const { CrashReport } = database.models;
  const { id } = await CrashReport.create({
    platform,
    appVersion,
    message: redactText(message),
    stack: stack && redactText(stack),
    componentStack: componentStack && redactText(componentStack),
  });
  await CrashReport.destroy({ where: { id: { [Op.lte]: id - MAX_STORED_CRASH_REPORT_COUNT } } });
  return id;
}
