// Checks the graphics of the release in DATABASE_URL. Exits with 1 if any text does not fit.

import 'dotenv/config';
import { loadConfig } from '../../src/config.js';
import { withDatabase } from '../../src/database/withDatabase.js';
import { runCommand } from '../../src/runCommand.js';
import { checkLayouts } from './checkLayouts.js';

await runCommand(async () => {
  const { graphicCount, problems } = await withDatabase(loadConfig().databaseUrl, checkLayouts);
  for (const problem of problems) console.log(problem);
  console.log(`${graphicCount} graphics checked, ${problems.length} problems`);
  if (problems.length > 0) process.exitCode = 1;
});
