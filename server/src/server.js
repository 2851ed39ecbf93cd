import 'dotenv/config';
import { createApp } from './app.js';
import { loadConfig } from './config.js';
import { createStoreVerifiers } from './purchases/storeVerifiers.js';
import { runCommand } from './runCommand.js';
import { runServer } from './runServer.js';

await runCommand(async () => {
  const config = loadConfig();
  await runServer({ config, storeVerifiers: await createStoreVerifiers(config), createApp });
});
