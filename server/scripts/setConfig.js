import 'dotenv/config';
import { loadConfig } from '../src/config.js';
import { withDatabase } from '../src/database/withDatabase.js';
import { FLAG_NAMES, getFlags, setFlags } from '../src/flags/queries.js';
import { runCommand } from '../src/runCommand.js';

function parseAssignment(argument) {
  const [, name, value] = /^(\w+)=(true|false)$/.exec(argument) ?? [];
  if (!FLAG_NAMES.includes(name)) {
    throw new Error(
      `Invalid argument "${argument}". Use <flag>=true or <flag>=false, ` +
        `where <flag> is ${FLAG_NAMES.join(' or ')}.`,
    );
  }
  return [name, value === 'true'];
}

// Without arguments, this only prints the flags.
await runCommand(async () => {
  const changedFlags = Object.fromEntries(process.argv.slice(2).map(parseAssignment));
  await withDatabase(loadConfig().databaseUrl, async (database) => {
    await setFlags(database, changedFlags);
    for (const [name, value] of Object.entries(await getFlags(database))) {
      console.log(`${name}=${value}`);
    }
  });
});
